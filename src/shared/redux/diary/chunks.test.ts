import fc from 'fast-check';
import { applyChange, listRecords } from './chunks';

const recordArbitrary = fc.record({
  id: fc.nat(60).map(String),
  text: fc.constantFrom(5, 900, 10_000).map(length => '€'.repeat(length)),
});
const recordsArbitrary = fc.uniqueArray(recordArbitrary, {
  selector: record => record.id,
  maxLength: 50,
  size: 'max',
});
const changesArbitrary = fc.array(
  fc.record({ upserted: recordsArbitrary, deleted: fc.array(recordArbitrary) }),
);
const options = { seed: 1, numRuns: 40 };

function applyChanges(changes) {
  return changes.reduce((chunks, change) => applyChange(chunks, { created: [], ...change }), []);
}

test('chunks hold the same records as a map after any changes', () => {
  const property = fc.property(changesArbitrary, changes => {
    const expected = new Map();
    for (const { upserted, deleted } of changes) {
      deleted.forEach(record => expected.delete(record.id));
      upserted.forEach(record => expected.set(record.id, record));
    }

    const records = listRecords(applyChanges(changes));

    expect(records).toHaveLength(expected.size);
    expect(new Map(records.map(record => [record.id, record]))).toEqual(expected);
  });

  fc.assert(property, options);
});

test('no chunk exceeds 500 kB after any changes', () => {
  const property = fc.property(changesArbitrary, changes => {
    const sizes = applyChanges(changes).map(chunk =>
      Buffer.byteLength(JSON.stringify(chunk.records)),
    );

    expect(Math.max(...sizes)).toBeLessThan(500_000);
  });

  fc.assert(property, options);
});

test('records that are added one at a time fill large chunks', () => {
  const changes = Array.from({ length: 3000 }, (_, index) => ({
    created: [{ id: String(index), text: 'x'.repeat(130) }],
    upserted: [],
    deleted: [],
  }));

  expect(applyChanges(changes)).toHaveLength(4);
});
