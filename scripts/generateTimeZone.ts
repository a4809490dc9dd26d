import { mkdirSync, writeFileSync } from 'node:fs';
import packedData from 'moment-timezone/data/packed/latest.json';

const OUTPUT_DIRECTORY = 'src/shared/domain/generated';

const packedZone = packedData.zones.find(zone => zone.startsWith('Europe/Berlin|'));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/berlinTimeZone.json`, `${JSON.stringify(packedZone)}\n`);
