export type DrugRoute = 'oral' | 'depot';

/** The published dose that is equivalent to chlorpromazine 600 mg/day. */
export interface ConsensusDose {
  doseMg: number;
  intervalDays: number;
  citationId: 'gardner2010' | 'mcadam2023';
  /** Number of public transcriptions that agree on doseMg. */
  transcriptionCount: number;
}

/** One carton strength of paliperidone palmitate. Calculations use baseMg. */
export interface Strength {
  palmitateMg: number;
  baseMg: number;
}

export interface DrugTableRow {
  genericName: string;
  route: DrugRoute;
  atcCode?: string;
  consensus?: ConsensusDose;
  /** Per day, for depots too. */
  dddMg?: number;
  /** Omitted for a drug that is dosed daily. */
  intervalOptionsDays?: number[];
  strengths?: Strength[];
  genericAliases?: string[];
  brandNames?: string[];
  sourceNote?: string;
}

// One formulation per line, so that a diff of a dose shows the drug that it belongs to.
// prettier-ignore
export const DRUG_TABLE: DrugTableRow[] = [
  { genericName: 'acetophenazine', route: 'oral', atcCode: 'N05AB07', dddMg: 50 },
  { genericName: 'amisulpride', route: 'oral', atcCode: 'N05AL05', consensus: { doseMg: 700, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 400, brandNames: ['Solian'] },
  { genericName: 'aripiprazole', route: 'oral', atcCode: 'N05AX12', consensus: { doseMg: 30, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 3 }, dddMg: 15, brandNames: ['Abilify', 'Opipza'] },
  { genericName: 'aripiprazole lauroxil', route: 'depot', intervalOptionsDays: [28, 42, 56], brandNames: ['Aristada'], sourceNote: 'The labelled dose is prodrug mass (662 mg corresponds to 450 mg of aripiprazole), so the aripiprazole references do not apply.' },
  { genericName: 'aripiprazole monohydrate (2-monthly)', route: 'depot', atcCode: 'N05AX12', dddMg: 13.3, intervalOptionsDays: [56], brandNames: ['Abilify Asimtufii'] },
  { genericName: 'aripiprazole monohydrate (monthly)', route: 'depot', atcCode: 'N05AX12', consensus: { doseMg: 400, intervalDays: 28, citationId: 'mcadam2023', transcriptionCount: 1 }, dddMg: 13.3, intervalOptionsDays: [28], brandNames: ['Abilify Maintena'] },
  { genericName: 'asenapine', route: 'oral', atcCode: 'N05AH05', consensus: { doseMg: 20, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 2 }, dddMg: 20, brandNames: ['Saphris', 'Sycrest'], sourceNote: 'Sublingual tablets only, not the transdermal patch.' },
  { genericName: 'benperidol', route: 'oral', atcCode: 'N05AD07', consensus: { doseMg: 5, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 1.5, brandNames: ['Anquil', 'Glianimon'] },
  { genericName: 'blonanserin', route: 'oral', brandNames: ['Lonasen'] },
  { genericName: 'brexpiprazole', route: 'oral', atcCode: 'N05AX16', consensus: { doseMg: 4, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 2 }, dddMg: 3, brandNames: ['Rexulti', 'Rxulti'] },
  { genericName: 'bromperidol', route: 'oral', atcCode: 'N05AD06', dddMg: 10 },
  { genericName: 'bromperidol decanoate', route: 'depot', atcCode: 'N05AD06', dddMg: 3.3, intervalOptionsDays: [7, 14, 21, 28] },
  { genericName: 'butaperazine', route: 'oral', atcCode: 'N05AB09', dddMg: 10 },
  { genericName: 'cariprazine', route: 'oral', atcCode: 'N05AX15', consensus: { doseMg: 6, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 2 }, dddMg: 3, brandNames: ['Vraylar', 'Reagila'] },
  { genericName: 'chlorpromazine', route: 'oral', atcCode: 'N05AA01', consensus: { doseMg: 600, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 300, brandNames: ['Thorazine', 'Largactil'], sourceNote: 'The reference drug.' },
  { genericName: 'chlorprothixene', route: 'oral', atcCode: 'N05AF03', consensus: { doseMg: 500, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 300, genericAliases: ['clorprothixene'], brandNames: ['Truxal'] },
  { genericName: 'clopenthixol', route: 'oral', atcCode: 'N05AF02', consensus: { doseMg: 60, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 100, genericAliases: ['clopentixol'], brandNames: ['Sordinol'] },
  { genericName: 'clopenthixol decanoate', route: 'depot', atcCode: 'N05AF02', consensus: { doseMg: 300, intervalDays: 14, citationId: 'gardner2010', transcriptionCount: 1 }, intervalOptionsDays: [7, 14, 21, 28], genericAliases: ['clopentixol decanoate'], sourceNote: 'A different drug from zuclopenthixol decanoate.' },
  { genericName: 'clotiapine', route: 'oral', atcCode: 'N05AH06', consensus: { doseMg: 100, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 80, genericAliases: ['clothiapine'], brandNames: ['Etumine'] },
  { genericName: 'clozapine', route: 'oral', atcCode: 'N05AH02', consensus: { doseMg: 400, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 300, brandNames: ['Clozaril', 'Leponex', 'Versacloz', 'Denzapine', 'Zaponex'] },
  { genericName: 'cyamemazine', route: 'oral', atcCode: 'N05AA06', genericAliases: ['cyamepromazine'], brandNames: ['Tercian'] },
  { genericName: 'dixyrazine', route: 'oral', atcCode: 'N05AB01', dddMg: 50, brandNames: ['Esucos'] },
  { genericName: 'droperidol', route: 'oral', atcCode: 'N05AD08', consensus: { doseMg: 10, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, sourceNote: 'WHO lists a DDD for injection only.' },
  { genericName: 'flupentixol', route: 'oral', atcCode: 'N05AF01', consensus: { doseMg: 10, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 6, genericAliases: ['flupenthixol'], brandNames: ['Fluanxol', 'Depixol'] },
  { genericName: 'flupentixol decanoate', route: 'depot', atcCode: 'N05AF01', consensus: { doseMg: 40, intervalDays: 14, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 4, intervalOptionsDays: [7, 14, 21, 28], genericAliases: ['flupenthixol decanoate'], brandNames: ['Depixol', 'Fluanxol Depot', 'Psytixol'] },
  { genericName: 'fluphenazine', route: 'oral', atcCode: 'N05AB02', consensus: { doseMg: 12, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 10, brandNames: ['Prolixin', 'Moditen'] },
  { genericName: 'fluphenazine decanoate', route: 'depot', atcCode: 'N05AB02', consensus: { doseMg: 25, intervalDays: 14, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 1, intervalOptionsDays: [7, 14, 21, 28], brandNames: ['Modecate', 'Prolixin'] },
  { genericName: 'fluphenazine enanthate', route: 'depot', atcCode: 'N05AB02', consensus: { doseMg: 25, intervalDays: 14, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 1, intervalOptionsDays: [7, 14, 21, 28], brandNames: ['Moditen Enanthate'], sourceNote: 'WHO gives one depot DDD for fluphenazine and names no ester.' },
  { genericName: 'fluspirilene', route: 'depot', atcCode: 'N05AG01', consensus: { doseMg: 6, intervalDays: 7, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 0.7, intervalOptionsDays: [7], brandNames: ['Imap', 'Redeptin'] },
  { genericName: 'haloperidol', route: 'oral', atcCode: 'N05AD01', consensus: { doseMg: 10, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 3 }, dddMg: 8, brandNames: ['Haldol', 'Serenace'] },
  { genericName: 'haloperidol decanoate', route: 'depot', atcCode: 'N05AD01', consensus: { doseMg: 150, intervalDays: 28, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 3.3, intervalOptionsDays: [7, 14, 21, 28], brandNames: ['Haldol Decanoate', 'Haldol Decanoas'] },
  { genericName: 'iloperidone', route: 'oral', atcCode: 'N05AX14', consensus: { doseMg: 20, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 1 }, dddMg: 18, brandNames: ['Fanapt'], sourceNote: 'The consensus panel reported low confidence in this value.' },
  { genericName: 'levomepromazine', route: 'oral', atcCode: 'N05AA02', consensus: { doseMg: 400, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 300, genericAliases: ['methotrimeprazine'], brandNames: ['Nozinan'], sourceNote: 'Gardner 2010 lists this drug twice: levomepromazine 400 mg (22 respondents) and methotrimeprazine 300 mg (6 respondents). The larger panel is used.' },
  { genericName: 'levosulpiride', route: 'oral', atcCode: 'N05AL07', dddMg: 400, brandNames: ['Levopraid'] },
  { genericName: 'loxapine', route: 'oral', atcCode: 'N05AH01', consensus: { doseMg: 60, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 100, brandNames: ['Loxitane', 'Loxapac', 'Xylac'], sourceNote: 'Not for inhaled loxapine.' },
  { genericName: 'lumateperone', route: 'oral', atcCode: 'N05AD10', consensus: { doseMg: 42, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 2 }, brandNames: ['Caplyta'], sourceNote: 'The consensus panel reported low confidence in this value.' },
  { genericName: 'lurasidone', route: 'oral', atcCode: 'N05AE05', consensus: { doseMg: 120, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 2 }, dddMg: 60, brandNames: ['Latuda'], sourceNote: 'Enter hydrochloride mass (20, 40, 80 mg). EU and UK tablets are labelled as base (18.5, 37, 74 mg).' },
  { genericName: 'melperone', route: 'oral', atcCode: 'N05AD03', dddMg: 300, brandNames: ['Buronil', 'Eunerpan'] },
  { genericName: 'mesoridazine', route: 'oral', atcCode: 'N05AC03', consensus: { doseMg: 300, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 200, brandNames: ['Serentil'] },
  { genericName: 'milsaperidone', route: 'oral', brandNames: ['Bysanti'] },
  { genericName: 'molindone', route: 'oral', atcCode: 'N05AE02', consensus: { doseMg: 100, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 50, brandNames: ['Moban'] },
  { genericName: 'moperone', route: 'oral', atcCode: 'N05AD04', dddMg: 20, brandNames: ['Luvatren'] },
  { genericName: 'mosapramine', route: 'oral', atcCode: 'N05AX10', brandNames: ['Cremin'] },
  { genericName: 'olanzapine', route: 'oral', atcCode: 'N05AH03', consensus: { doseMg: 20, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 3 }, dddMg: 10, brandNames: ['Zyprexa', 'Zyprexa Zydis', 'Zalasta'] },
  { genericName: 'olanzapine and samidorphan', route: 'oral', atcCode: 'N05AH53', genericAliases: ['olanzapine-samidorphan'], brandNames: ['Lybalvi'], sourceNote: 'Neither source lists this combination.' },
  { genericName: 'olanzapine pamoate (2-weekly)', route: 'depot', atcCode: 'N05AH03', consensus: { doseMg: 300, intervalDays: 14, citationId: 'mcadam2023', transcriptionCount: 1 }, dddMg: 10, intervalOptionsDays: [14], genericAliases: ['olanzapine embonate'], brandNames: ['Zyprexa Relprevv', 'Zypadhera'], sourceNote: 'The consensus values for the 2-week and 4-week schedules are not proportional to each other.' },
  { genericName: 'olanzapine pamoate (4-weekly)', route: 'depot', atcCode: 'N05AH03', consensus: { doseMg: 405, intervalDays: 28, citationId: 'mcadam2023', transcriptionCount: 1 }, dddMg: 10, intervalOptionsDays: [28], genericAliases: ['olanzapine embonate'], brandNames: ['Zyprexa Relprevv', 'Zypadhera'], sourceNote: 'The consensus values for the 2-week and 4-week schedules are not proportional to each other.' },
  { genericName: 'olanzapine subcutaneous', route: 'depot', intervalOptionsDays: [28], brandNames: ['Weltruza'] },
  { genericName: 'oxypertine', route: 'oral', atcCode: 'N05AE01', consensus: { doseMg: 240, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 2 }, dddMg: 120 },
  { genericName: 'paliperidone', route: 'oral', atcCode: 'N05AX13', consensus: { doseMg: 12, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 2 }, dddMg: 6, brandNames: ['Invega'], sourceNote: 'The 2023 consensus gives 12 mg; the 2010 consensus gave 9 mg.' },
  { genericName: 'paliperidone palmitate (3-monthly)', route: 'depot', atcCode: 'N05AX13', consensus: { doseMg: 525, intervalDays: 90, citationId: 'mcadam2023', transcriptionCount: 1 }, dddMg: 2.5, intervalOptionsDays: [90], strengths: [{ palmitateMg: 273, baseMg: 175 }, { palmitateMg: 410, baseMg: 263 }, { palmitateMg: 546, baseMg: 350 }, { palmitateMg: 819, baseMg: 525 }], brandNames: ['Invega Trinza', 'Trevicta'], sourceNote: 'Both references are paliperidone base (mg eq.). US cartons state palmitate mass: 819 mg is 525 mg eq.' },
  { genericName: 'paliperidone palmitate (6-monthly)', route: 'depot', atcCode: 'N05AX13', dddMg: 2.5, intervalOptionsDays: [180], strengths: [{ palmitateMg: 1092, baseMg: 700 }, { palmitateMg: 1560, baseMg: 1000 }], brandNames: ['Invega Hafyera', 'Byannli'], sourceNote: 'Both references are paliperidone base (mg eq.). US cartons state palmitate mass: 1560 mg is 1000 mg eq.' },
  { genericName: 'paliperidone palmitate (monthly)', route: 'depot', atcCode: 'N05AX13', consensus: { doseMg: 150, intervalDays: 28, citationId: 'mcadam2023', transcriptionCount: 1 }, dddMg: 2.5, intervalOptionsDays: [28], strengths: [{ palmitateMg: 39, baseMg: 25 }, { palmitateMg: 78, baseMg: 50 }, { palmitateMg: 117, baseMg: 75 }, { palmitateMg: 156, baseMg: 100 }, { palmitateMg: 234, baseMg: 150 }], brandNames: ['Invega Sustenna', 'Xeplion', 'Erzofri'], sourceNote: 'Both references are paliperidone base (mg eq.). US cartons state palmitate mass: 234 mg is 150 mg eq.' },
  { genericName: 'penfluridol', route: 'oral', atcCode: 'N05AG03', dddMg: 6, intervalOptionsDays: [7], brandNames: ['Semap'], sourceNote: 'Taken weekly; the DDD is per day.' },
  { genericName: 'perazine', route: 'oral', atcCode: 'N05AB10', dddMg: 100, brandNames: ['Taxilan'] },
  { genericName: 'periciazine', route: 'oral', atcCode: 'N05AC01', consensus: { doseMg: 50, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 50, genericAliases: ['pericyazine', 'propericiazine'], brandNames: ['Neulactil', 'Neuleptil'] },
  { genericName: 'perospirone', route: 'oral' },
  { genericName: 'perphenazine', route: 'oral', atcCode: 'N05AB03', consensus: { doseMg: 30, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 30, brandNames: ['Trilafon', 'Fentazin'] },
  { genericName: 'perphenazine decanoate', route: 'depot', atcCode: 'N05AB03', dddMg: 7, intervalOptionsDays: [7, 14, 21, 28], sourceNote: 'WHO gives one depot DDD for perphenazine and names no ester.' },
  { genericName: 'perphenazine enanthate', route: 'depot', atcCode: 'N05AB03', consensus: { doseMg: 100, intervalDays: 14, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 7, intervalOptionsDays: [7, 14, 21, 28], genericAliases: ['perphenazine enantate'], sourceNote: 'WHO gives one depot DDD for perphenazine and names no ester.' },
  { genericName: 'pimavanserin', route: 'oral', atcCode: 'N05AX17', consensus: { doseMg: 34, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 1 }, brandNames: ['Nuplazid'], sourceNote: 'The consensus panel reported low confidence in this value.' },
  { genericName: 'pimozide', route: 'oral', atcCode: 'N05AG02', consensus: { doseMg: 8, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 4, brandNames: ['Orap'] },
  { genericName: 'pipamperone', route: 'oral', atcCode: 'N05AD05', dddMg: 200, genericAliases: ['floropipamide'], brandNames: ['Dipiperon'] },
  { genericName: 'pipotiazine', route: 'oral', atcCode: 'N05AC04', dddMg: 10, genericAliases: ['pipothiazine'] },
  { genericName: 'pipotiazine palmitate', route: 'depot', atcCode: 'N05AC04', consensus: { doseMg: 100, intervalDays: 28, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 5, intervalOptionsDays: [7, 14, 21, 28], genericAliases: ['pipothiazine palmitate'], brandNames: ['Piportil Depot', 'Piportil L4'] },
  { genericName: 'prochlorperazine', route: 'oral', atcCode: 'N05AB04', consensus: { doseMg: 88, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 100, brandNames: ['Compazine', 'Stemetil'] },
  { genericName: 'promazine', route: 'oral', atcCode: 'N05AA03', dddMg: 300, brandNames: ['Sparine'] },
  { genericName: 'prothipendyl', route: 'oral', atcCode: 'N05AX07', dddMg: 240, brandNames: ['Dominal'] },
  { genericName: 'quetiapine', route: 'oral', atcCode: 'N05AH04', consensus: { doseMg: 750, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 3 }, dddMg: 400, brandNames: ['Seroquel', 'Xeroquel'] },
  { genericName: 'remoxipride', route: 'oral', atcCode: 'N05AL04', consensus: { doseMg: 212, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 300, brandNames: ['Roxiam'] },
  { genericName: 'risperidone', route: 'oral', atcCode: 'N05AX08', consensus: { doseMg: 6, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 3 }, dddMg: 5, brandNames: ['Risperdal'] },
  { genericName: 'risperidone extended-release injection', route: 'depot', atcCode: 'N05AX08', dddMg: 2.7, intervalOptionsDays: [28, 56], genericAliases: ['risperidone subcutaneous'], brandNames: ['Uzedy', 'Okedi', 'Risvan', 'Longavo'], sourceNote: 'WHO gives one depot DDD for risperidone and names no product.' },
  { genericName: 'risperidone microspheres', route: 'depot', atcCode: 'N05AX08', consensus: { doseMg: 50, intervalDays: 14, citationId: 'mcadam2023', transcriptionCount: 2 }, dddMg: 2.7, intervalOptionsDays: [14], brandNames: ['Risperdal Consta', 'Rykindo'] },
  { genericName: 'risperidone subcutaneous (Perseris)', route: 'depot', atcCode: 'N05AX08', consensus: { doseMg: 120, intervalDays: 28, citationId: 'mcadam2023', transcriptionCount: 1 }, dddMg: 2.7, intervalOptionsDays: [28], brandNames: ['Perseris'], sourceNote: 'WHO gives one depot DDD for risperidone and names no product.' },
  { genericName: 'sertindole', route: 'oral', atcCode: 'N05AE03', consensus: { doseMg: 20, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 3 }, dddMg: 16, brandNames: ['Serdolect'] },
  { genericName: 'sulpiride', route: 'oral', atcCode: 'N05AL01', consensus: { doseMg: 800, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 800, brandNames: ['Dogmatil', 'Dolmatil', 'Sulpor'] },
  { genericName: 'sultopride', route: 'oral', atcCode: 'N05AL02', dddMg: 1200 },
  { genericName: 'thiopropazate', route: 'oral', atcCode: 'N05AB05', dddMg: 60 },
  { genericName: 'thioproperazine', route: 'oral', atcCode: 'N05AB08', dddMg: 75, brandNames: ['Majeptil'] },
  { genericName: 'thioridazine', route: 'oral', atcCode: 'N05AC02', consensus: { doseMg: 500, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 300, brandNames: ['Mellaril', 'Melleril'] },
  { genericName: 'tiapride', route: 'oral', atcCode: 'N05AL03', dddMg: 400, brandNames: ['Tiapridal'] },
  { genericName: 'tiotixene', route: 'oral', atcCode: 'N05AF04', consensus: { doseMg: 30, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 30, genericAliases: ['thiothixene'], brandNames: ['Navane'] },
  { genericName: 'trifluoperazine', route: 'oral', atcCode: 'N05AB06', consensus: { doseMg: 20, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 20, brandNames: ['Stelazine'] },
  { genericName: 'trifluperidol', route: 'oral', atcCode: 'N05AD02', consensus: { doseMg: 2, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 2, brandNames: ['Triperidol'] },
  { genericName: 'triflupromazine', route: 'oral', atcCode: 'N05AA05', consensus: { doseMg: 100, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 100, genericAliases: ['fluopromazine'], brandNames: ['Vesprin'] },
  { genericName: 'xanomeline and trospium', route: 'oral', atcCode: 'N05AX50', genericAliases: ['xanomeline-trospium', 'KarXT'], brandNames: ['Cobenfy'] },
  { genericName: 'ziprasidone', route: 'oral', atcCode: 'N05AE04', consensus: { doseMg: 160, intervalDays: 1, citationId: 'mcadam2023', transcriptionCount: 3 }, dddMg: 80, brandNames: ['Geodon', 'Zeldox'] },
  { genericName: 'zotepine', route: 'oral', atcCode: 'N05AX11', consensus: { doseMg: 300, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 200, brandNames: ['Zoleptil', 'Nipolept', 'Lodopin'] },
  { genericName: 'zuclopenthixol', route: 'oral', atcCode: 'N05AF05', consensus: { doseMg: 50, intervalDays: 1, citationId: 'gardner2010', transcriptionCount: 3 }, dddMg: 30, genericAliases: ['zuclopentixol'], brandNames: ['Clopixol', 'Cisordinol'], sourceNote: 'Not for zuclopenthixol acetate (Acuphase).' },
  { genericName: 'zuclopenthixol decanoate', route: 'depot', atcCode: 'N05AF05', consensus: { doseMg: 200, intervalDays: 14, citationId: 'gardner2010', transcriptionCount: 1 }, dddMg: 15, intervalOptionsDays: [7, 14, 21, 28], genericAliases: ['zuclopentixol decanoate'], brandNames: ['Clopixol Depot', 'Clopixol Conc'], sourceNote: 'Not for zuclopenthixol acetate (Acuphase).' },
];
