import type { Term } from "@wortvisite/shared";
import anatomy from "../terms/anatomy.json";
import cardiology from "../terms/cardiology.json";
import dermatology from "../terms/dermatology.json";
import diagnostics from "../terms/diagnostics.json";
import emergency from "../terms/emergency.json";
import endocrinology from "../terms/endocrinology.json";
import ent from "../terms/ent.json";
import gastroenterology from "../terms/gastroenterology.json";
import general from "../terms/general.json";
import gynecology from "../terms/gynecology.json";
import infectiology from "../terms/infectiology.json";
import neurology from "../terms/neurology.json";
import oncology from "../terms/oncology.json";
import ophthalmology from "../terms/ophthalmology.json";
import orthopedics from "../terms/orthopedics.json";
import pediatrics from "../terms/pediatrics.json";
import pharmacology from "../terms/pharmacology.json";
import psychiatry from "../terms/psychiatry.json";
import pulmonology from "../terms/pulmonology.json";
import surgery from "../terms/surgery.json";
import urology from "../terms/urology.json";

const FILES: Record<string, object[]> = {
  general,
  anatomy,
  cardiology,
  gastroenterology,
  pulmonology,
  surgery,
  orthopedics,
  neurology,
  endocrinology,
  urology,
  oncology,
  infectiology,
  emergency,
  pharmacology,
  psychiatry,
  diagnostics,
  gynecology,
  pediatrics,
  dermatology,
  ent,
  ophthalmology,
};

/** By specialty, then as in the files. Tests hold them to the schema, so no phone has to. */
export const TERMS = Object.entries(FILES).flatMap(([specialtyId, records]) =>
  records.map((record) => ({ ...record, specialtyId }) as Term),
);
