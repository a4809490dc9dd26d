export const AMBULANCE_NUMBER = '112';
export const OUT_OF_HOURS_NUMBER = '116 117';

export const HELPLINES = [
  { id: 'police', phoneNumber: '110' },
  { id: 'crisisLine', phoneNumber: '0800 111 0 111' },
  { id: 'secondCrisisLine', phoneNumber: '0800 111 0 222' },
  { id: 'childrensLine', phoneNumber: '116 111' },
  { id: 'pharmacyFinder', phoneNumber: '22833' },
] as const;

export const POISON_CENTRES = [
  { town: 'Berlin', phoneNumber: '030 19240', states: ['BE', 'BB'] },
  { town: 'Bonn', phoneNumber: '0228 19240', states: ['NW'] },
  { town: 'Erfurt', phoneNumber: '0361 730730', states: ['MV', 'SN', 'ST', 'TH'] },
  { town: 'Freiburg', phoneNumber: '0761 19240', states: ['BW'] },
  { town: 'Göttingen', phoneNumber: '0551 19240', states: ['HB', 'HH', 'NI', 'SH'] },
  { town: 'Mainz', phoneNumber: '06131 19240', states: ['HE', 'RP', 'SL'] },
  { town: 'München', phoneNumber: '089 19240', states: ['BY'] },
] as const;
