import auth from './auth.json';
import common from './common.json';
import practiceConsole from './console.json';
import daily from './daily.json';
import diary from './diary.json';
import emergency from './emergency.json';
import errors from './errors.json';
import lock from './lock.json';
import more from './more.json';
import providers from './providers.json';
import reception from './reception.json';
import records from './records.json';

export const en = {
  auth,
  common,
  console: practiceConsole,
  daily,
  diary,
  emergency,
  errors,
  lock,
  more,
  providers,
  reception,
  records,
};
