import { normalise } from './text';

/**
 * What a clinic buys from a pharmacy or an equipment dealer. A supplies catalog mentions these only to say what
 * a product is for ("anaesthetic needles", "chair cover"), so alone they find nothing until a product is named so.
 */
export const OTHER_TRADES = new Set(
  normalise(`
    anaesthetic anesthetic anaesthetics anesthetics anaesthesia anesthesia بنج مخدر تخدير bang beng
    drug drugs medicine antibiotic painkiller panadol دواء ادويه مسكن بنادول
    implant implants abutment زرعه زرعات زرع امبلانت
    chair chairs stool كرسي كراسي compressor كمبروسر sensor سنسور printer طابعه
    stethoscope سماعه microscope ميكروسكوب`).split(/\s+/),
);
