// The names of seeded practices. Tests read them and never change them.
export const FAMILY_DOCTOR = 'Hausarztpraxis am Stadtpark';
export const PAEDIATRICIAN = 'Kinderarztpraxis Sonnenhof';
export const PHYSIOTHERAPIST = 'Physio Rheinufer';
/** Open on Mondays from 08:00 to 12:00 only. */
export const MONDAY_PRACTICE = 'Praxis Dr. Weiß';
