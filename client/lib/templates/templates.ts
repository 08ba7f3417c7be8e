import { METRES_PER_YARD, MILLILITRES_PER_FLUID_OUNCE } from "@/lib/format/units";

/** What the live checklist counts towards. A target of 0 is not listed. */
export interface LayTargets {
  lengthM: number;
  cornerCount: number;
  woundBedCount: number;
}

export interface Template {
  /** Stored on tracks, so it never changes. */
  id: string;
  name: string;
  country: string;
  targets: LayTargets;
  /** The lower end, where the test gives a range. */
  targetAgeH: number;
  bloodMl: number;
  /** What the figures above cannot express, in the user's words. */
  remark?: string;
  /** Where the user finds the current rules. */
  ruleSource: string;
}

const VSWP = {
  country: "Germany",
  targets: { lengthM: 1000, cornerCount: 3, woundBedCount: 2 },
  bloodMl: 250,
  ruleSource: "the JGHV",
};

const VILTSPAR = { country: "Sweden", bloodMl: 200, ruleSource: "Svenska Kennelklubben" };

/** From clubs' summaries of their tests, not from the rule books. */
export const TEMPLATES: readonly Template[] = [
  { ...VSWP, id: "vswp-20", name: "VSwP 20 h", targetAgeH: 20 },
  { ...VSWP, id: "vswp-40", name: "VSwP 40 h", targetAgeH: 40 },
  {
    ...VILTSPAR,
    id: "viltspar-anlagsklass",
    name: "Viltspår anlagsklass",
    targets: { lengthM: 600, cornerCount: 4, woundBedCount: 0 },
    targetAgeH: 2,
    remark: "Walked 2 to 5 hours after laying.",
  },
  {
    ...VILTSPAR,
    id: "viltspar-oppen-klass",
    name: "Viltspår öppen klass",
    targets: { lengthM: 600, cornerCount: 0, woundBedCount: 0 },
    targetAgeH: 12,
    remark: "Walked 12 to 24 hours after laying.",
  },
  {
    id: "blodspor-open",
    name: "Blodspor, open class",
    country: "Norway",
    targets: { lengthM: 600, cornerCount: 4, woundBedCount: 1 },
    targetAgeH: 12,
    bloodMl: 300,
    ruleSource: "Norsk Kennel Klub",
  },
  {
    id: "meja-avo",
    name: "MEJÄ AVO",
    country: "Finland",
    targets: { lengthM: 900, cornerCount: 2, woundBedCount: 2 },
    targetAgeH: 12,
    bloodMl: 330,
    remark: "The trail may be about a tenth longer. The wound beds lie at the corners.",
    ruleSource: "Suomen Kennelliitto",
  },
  {
    id: "ubt-20",
    name: "UBT 20-hour",
    country: "USA",
    targets: { lengthM: 1000 * METRES_PER_YARD, cornerCount: 3, woundBedCount: 0 },
    targetAgeH: 20,
    bloodMl: Math.round(8 * MILLILITRES_PER_FLUID_OUNCE),
    ruleSource: "United Blood Trackers",
  },
];

export function findTemplate(templateId: string | null): Template | null {
  return TEMPLATES.find((template) => template.id === templateId) ?? null;
}
