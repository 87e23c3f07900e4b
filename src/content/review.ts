/** Changing this date shows the first-launch notice to every user again. */
export const REVIEW_DATE = '2027-01-09';

/** Shown under every occurrence of REVIEW_DATE. Replace it when a clinician signs off. */
export const REVIEW_STATUS =
  'AI-checked against abstracts and secondary sources. Not yet signed off by a clinician.';
