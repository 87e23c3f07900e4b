export interface Citation {
  shortName: string;
  /** The figure or rule that the app takes from this source. */
  supports: string;
  text: string;
  /** True when the record was confirmed only from other works' citations. */
  isIndirectlyConfirmed?: boolean;
}

export const CITATIONS = {
  kroenke2001: {
    shortName: 'Kroenke 2001',
    supports: 'PHQ-9 and its bands',
    text: 'Kroenke K, Spitzer RL, Williams JBW. The PHQ-9: validity of a brief depression severity measure. J Gen Intern Med. 2001;16(9):606-613. doi:10.1046/j.1525-1497.2001.016009606.x. PMID 11556941.',
  },
  spitzer2006: {
    shortName: 'Spitzer 2006',
    supports: 'GAD-7 and its bands',
    text: 'Spitzer RL, Kroenke K, Williams JBW, Löwe B. A brief measure for assessing generalized anxiety disorder: the GAD-7. Arch Intern Med. 2006;166(10):1092-1097. doi:10.1001/archinte.166.10.1092. PMID 16717171.',
  },
  na2018: {
    shortName: 'Na 2018',
    supports: 'Item 9',
    text: 'Na PJ, Yaramala SR, Kim JA, et al. The PHQ-9 Item 9 based screening for suicide risk: a validation study of the Patient Health Questionnaire (PHQ)-9 Item 9 with the Columbia Suicide Severity Rating Scale (C-SSRS). J Affect Disord. 2018;232:34-40. doi:10.1016/j.jad.2018.02.045.',
  },
  lowe2004: {
    shortName: 'Löwe 2004',
    supports: 'PHQ-9 change of 5 points',
    text: 'Löwe B, Unützer J, Callahan CM, Perkins AJ, Kroenke K. Monitoring depression treatment outcomes with the Patient Health Questionnaire-9. Med Care. 2004;42(12):1194-1201. doi:10.1097/00005650-200412000-00006. PMID 15550799.',
  },
  toussaint2020: {
    shortName: 'Toussaint 2020',
    supports: 'GAD-7 change of 4 points',
    text: 'Toussaint A, Hüsing P, Gumz A, et al. Sensitivity to change and minimal clinically important difference of the 7-item Generalized Anxiety Disorder Questionnaire (GAD-7). J Affect Disord. 2020;265:395-401. doi:10.1016/j.jad.2020.01.032.',
  },
  bazett1920: {
    shortName: 'Bazett 1920',
    supports: 'Bazett formula',
    text: 'Bazett HC. An analysis of the time-relations of electrocardiograms. Heart. 1920;7:353-370.',
    isIndirectlyConfirmed: true,
  },
  fridericia1920: {
    shortName: 'Fridericia 1920',
    supports: 'Fridericia formula',
    text: 'Fridericia LS. Die Systolendauer im Elektrokardiogramm bei normalen Menschen und bei Herzkranken. Acta Med Scand. 1920;53(1):469-486. doi:10.1111/j.0954-6820.1920.tb18266.x.',
    isIndirectlyConfirmed: true,
  },
  sagie1992: {
    shortName: 'Sagie 1992',
    supports: 'Framingham formula',
    text: 'Sagie A, Larson MG, Goldberg RJ, Bengtson JR, Levy D. An improved method for adjusting the QT interval for heart rate (the Framingham Heart Study). Am J Cardiol. 1992;70(7):797-801. doi:10.1016/0002-9149(92)90562-D. PMID 1519533.',
  },
  hodges1983: {
    shortName: 'Hodges 1983',
    supports: 'Hodges formula',
    text: "Hodges M, Salerno D, Erlien D. Bazett's QT correction reviewed: evidence that a linear QT correction for heart rate is better [abstract]. J Am Coll Cardiol. 1983;1:694.",
    isIndirectlyConfirmed: true,
  },
  rautaharju2009: {
    shortName: 'Rautaharju 2009',
    supports: '450 and 460 ms',
    text: 'Rautaharju PM, Surawicz B, Gettes LS, et al. AHA/ACCF/HRS recommendations for the standardization and interpretation of the electrocardiogram: part IV: the ST segment, T and U waves, and the QT interval. Circulation. 2009;119(10):e241-e250. doi:10.1161/CIRCULATIONAHA.108.191096. PMID 19228821.',
  },
  drew2010: {
    shortName: 'Drew 2010',
    supports: '500 ms; a rise of 60 ms',
    text: 'Drew BJ, Ackerman MJ, Funk M, et al. Prevention of torsade de pointes in hospital settings: a scientific statement from the American Heart Association and the American College of Cardiology Foundation. Circulation. 2010;121(8):1047-1060. doi:10.1161/CIRCULATIONAHA.109.192704. PMID 20142454.',
  },
  vandenberk2016: {
    shortName: 'Vandenberk 2016',
    supports: 'Formula comparison',
    text: 'Vandenberk B, Vandael E, Robyns T, et al. Which QT correction formulae to use for QT monitoring? J Am Heart Assoc. 2016;5(6):e003264. doi:10.1161/JAHA.116.003264.',
  },
  funk2018: {
    shortName: 'Funk 2018',
    supports: 'Use in psychiatry',
    text: 'Funk MC, Beach SR, Bostwick JR, et al. Resource Document on QTc Prolongation and Psychotropic Medications. American Psychiatric Association; 2018.',
  },
  mazzanti2014: {
    shortName: 'Mazzanti 2014',
    supports: 'Short QTc, 360 ms',
    text: 'Mazzanti A, Kanthan A, Monteforte N, et al. Novel insight into the natural history of short QT syndrome. J Am Coll Cardiol. 2014;63(13):1300-1308. doi:10.1016/j.jacc.2013.09.078.',
    isIndirectlyConfirmed: true,
  },
  bogossian2020: {
    shortName: 'Bogossian 2020',
    supports: 'Wide QRS, Bogossian',
    text: 'Bogossian H, Linz D, Heijman J, et al. QTc evaluation in patients with bundle branch block. Int J Cardiol Heart Vasc. 2020;30:100636.',
  },
  rautaharju2004: {
    shortName: 'Rautaharju 2004',
    supports: 'Wide QRS, Rautaharju',
    text: 'Rautaharju PM, Zhang ZM, Prineas R, Heiss G. Assessment of prolonged QT and JT intervals in ventricular conduction defects. Am J Cardiol. 2004;93(8):1017-1021. doi:10.1016/j.amjcard.2003.12.055.',
    isIndirectlyConfirmed: true,
  },
  yankelson2018: {
    shortName: 'Yankelson 2018',
    supports: 'Wide QRS comparison',
    text: 'Yankelson L, Hochstadt A, Sadeh B, et al. New formula for defining "normal" and "prolonged" QT in patients with bundle branch block. J Electrocardiol. 2018;51(3):481-486. doi:10.1016/j.jelectrocard.2017.12.039. PMID 29395105.',
  },
  gardner2010: {
    shortName: 'Gardner 2010',
    supports: 'Consensus doses',
    text: "Gardner DM, Murphy AL, O'Donnell H, Centorrino F, Baldessarini RJ. International consensus study of antipsychotic dosing. Am J Psychiatry. 2010;167(6):686-693. doi:10.1176/appi.ajp.2009.09060802. PMID 20360319.",
  },
  mcadam2023: {
    shortName: 'McAdam 2023',
    supports: 'Updated consensus doses',
    text: 'McAdam MKT, Baldessarini RJ, Murphy AL, Gardner DM. Second International Consensus Study of Antipsychotic Dosing (ICSAD-2). J Psychopharmacol. 2023;37(10):982-991. doi:10.1177/02698811231205688. PMID 37842908.',
  },
  whoDdd2026: {
    shortName: 'WHO ATC/DDD 2026',
    supports: 'DDD values',
    text: 'WHO Collaborating Centre for Drug Statistics Methodology. ATC/DDD Index 2026. Oslo: Norwegian Institute of Public Health.',
  },
  leucht2016: {
    shortName: 'Leucht 2016',
    supports: 'DDD method',
    text: 'Leucht S, Samara M, Heres S, Davis JM. Dose equivalents for antipsychotic drugs: the DDD method. Schizophr Bull. 2016;42(Suppl 1):S90-S94. doi:10.1093/schbul/sbv167. PMID 27460622.',
  },
  who2000: {
    shortName: 'WHO 2000',
    supports: 'Categories',
    text: 'World Health Organization. Obesity: preventing and managing the global epidemic. Report of a WHO consultation. World Health Organ Tech Rep Ser. 2000;894:i-xii, 1-253. PMID 11234459.',
    isIndirectlyConfirmed: true,
  },
  who2004: {
    shortName: 'WHO 2004',
    supports: 'Asian populations',
    text: 'WHO Expert Consultation. Appropriate body-mass index for Asian populations and its implications for policy and intervention strategies. Lancet. 2004;363(9403):157-163. doi:10.1016/S0140-6736(03)15268-3. PMID 14726171.',
    isIndirectlyConfirmed: true,
  },
  bak2014: {
    shortName: 'Bak 2014',
    supports: '7% threshold',
    text: 'Bak M, Fransen A, Janssen J, van Os J, Drukker M. Almost all antipsychotics result in weight gain: a meta-analysis. PLoS One. 2014;9(4):e94112. doi:10.1371/journal.pone.0094112. PMID 24763306.',
  },
} satisfies Record<string, Citation>;
