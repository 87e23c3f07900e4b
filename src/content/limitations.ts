export const LIMITATIONS = {
  bothScales: ['A self-report of the last two weeks. A score does not establish a diagnosis.'],
  phq9: [
    'PHQ-9: It cannot distinguish depression from bipolar disorder, grief, physical illness or drug effects.',
    'PHQ-9: Item 9 is not a suicide risk assessment, and an answer of 0 does not exclude risk.',
    'PHQ-9: Validated in primary care and obstetrics-gynecology (88% sensitivity and 88% specificity at 10 or more). Accuracy varies by setting.',
  ],
  gad7: [
    'GAD-7: Validated in adult primary care (89% sensitivity and 82% specificity at 10 or more).',
    'GAD-7: Panic disorder, social anxiety and PTSD also raise the score.',
  ],
  scoreChange: [
    'Change: The 5-point figure comes from late-life depression, and the 4-point figure from a chronic depression trial.',
  ],
  qtc: [
    'Bazett reads long at fast rates and short at slow ones. In 6,609 adults, Fridericia and Framingham corrected best (Vandenberk 2016).',
    'Bundle branch block and pacing lengthen QT. None of the four formulas adjusts for that.',
    'Correction is unreliable in atrial fibrillation, and just after a change in rate.',
    'ECG machines differ in how they measure QT. This app does not replace manual measurement.',
    'The thresholds are for adults and are adapted from Rautaharju 2009 and Drew 2010. Rautaharju also counts exactly 450 and 460 ms as prolonged; other published limits are higher.',
    'QTc is one marker of torsades risk. Electrolytes, a slow rate, heart disease and other drugs also matter (Funk 2018).',
  ],
  wideQrs: [
    'Wide QRS: Both adjustments were derived in conduction defects or pacing, not in drug-induced QRS widening.',
    'Wide QRS: The adjustments are estimates and often disagree. Bogossian read about 21 ms low in one comparison (Yankelson 2018).',
  ],
  bothMethods: [
    'An equivalent is neither a switching dose nor a maximum-dose check.',
    'The methods scale linearly from one reference dose, and can differ more than threefold for the same drug.',
    'Depot figures assume steady state. Loading doses and short-acting injections are not covered.',
  ],
  consensus: [
    "Consensus: The values are experts' median opinions, not trial results. Other tables, such as minimum effective dose, give different figures.",
  ],
  ddd: [
    'DDD: A DDD measures drug consumption. It is not a recommended dose and can mislead as a measure of potency (Leucht 2016).',
  ],
  bmi: [
    'The categories are for adults, outside pregnancy. Children and adolescents need BMI-for-age charts.',
    'BMI does not separate fat from muscle, and can mislead in muscular and older people.',
    'In many Asian populations risk rises below 25; WHO lists action points at 23 and 27.5 (WHO 2004).',
    'The 7% threshold is a trial convention that ignores how fast weight changed. Smaller gains and large losses also matter, and are not flagged.',
    'Weight is one part of metabolic monitoring, with waist circumference, blood pressure, glucose and lipids.',
  ],
} satisfies Record<string, string[]>;
