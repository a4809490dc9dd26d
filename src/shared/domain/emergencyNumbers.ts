export const AMBULANCE_NUMBER = '112';
export const OUT_OF_HOURS_NUMBER = '116 117';
