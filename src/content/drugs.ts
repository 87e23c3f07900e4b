import {
  type ConsensusDose,
  DRUG_TABLE,
  type DrugRoute,
  type DrugTableRow,
  type Strength,
} from './drug-table';
import { CONSENSUS_CHLORPROMAZINE_MG } from './equivalence';

export interface DrugRecord {
  /** Unique across DRUGS. */
  genericName: string;
  displayName: string;
  route: DrugRoute;
  atcCode: string | null;
  consensus: ConsensusDose | null;
  /** The daily dose that is equivalent to chlorpromazine 100 mg, unrounded. */
  cpz100Mg: number | null;
  dddMg: number | null;
  intervalOptionsDays: number[];
  strengths: Strength[];
  /** Brand names, then other spellings of the generic name. */
  aliases: string[];
  sourceNote: string;
}

export const ROUTE_NAMES: Record<DrugRoute, string> = { oral: 'Oral', depot: 'Depot' };

function createDrugRecord(row: DrugTableRow): DrugRecord {
  const { genericName, consensus = null, brandNames = [], genericAliases = [] } = row;
  return {
    genericName,
    displayName: genericName.charAt(0).toUpperCase() + genericName.slice(1),
    route: row.route,
    atcCode: row.atcCode ?? null,
    consensus,
    cpz100Mg: consensus && consensus.doseMg / consensus.intervalDays / (CONSENSUS_CHLORPROMAZINE_MG / 100),
    dddMg: row.dddMg ?? null,
    intervalOptionsDays: row.intervalOptionsDays ?? [],
    strengths: row.strengths ?? [],
    aliases: [...brandNames, ...genericAliases],
    sourceNote: row.sourceNote ?? '',
  };
}

export const DRUGS: DrugRecord[] = DRUG_TABLE.map(createDrugRecord);

export function getDrug(genericName: string): DrugRecord {
  const drug = DRUGS.find((candidate) => candidate.genericName === genericName);
  if (!drug) throw new Error(`genericName must match a drug record, received "${genericName}"`);
  return drug;
}
