import {as, EVERYONE, givenDocuments, outcomeOf} from './rules';

/**
 * Tests every operation on a collection for everyone. `may` lists who is
 * allowed each one; everyone else must be denied. `listBy` is the field by
 * which the app queries it, and `change` an update that a writer would make.
 */
export function testAccess(
  collection,
  {document, listBy, change = document, may},
) {
  const path = `${collection}/${document.id}`;
  const list = db =>
    listBy
      ? db.collection(collection).where(listBy, '==', document[listBy])
      : db.collection(collection);
  const operations = {
    get: db => db.doc(path).get(),
    list: db => list(db).get(),
    create: db => db.doc(path).set(document),
    update: db => db.doc(path).update(change),
    delete: db => db.doc(path).delete(),
  };

  describe(`${collection}`, () => {
    for (const [name, operation] of Object.entries(operations)) {
      for (const who of EVERYONE) {
        const allowed = may[name]?.includes(who);

        test(`${who} ${allowed ? 'may' : 'may not'} ${name}`, async () => {
          if (name !== 'create') {
            await givenDocuments({[path]: document});
          }

          expect(await outcomeOf(operation(as(who)))).toBe(
            allowed ? 'allowed' : 'permission-denied',
          );
        });
      }
    }
  });
}
