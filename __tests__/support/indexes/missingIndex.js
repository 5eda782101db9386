/** Firestore's documented rules on which index a query needs. */

const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL'];
const CONTAINS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** A filter as alternatives, each a list of conditions that must all hold. */
function alternativesOf(filter) {
  if (!filter?.compositeFilter) {
    return [filter ? [filter.fieldFilter ?? filter.unaryFilter] : []];
  }
  const parts = filter.compositeFilter.filters.map(alternativesOf);
  if (filter.compositeFilter.op === 'OR') {
    return parts.flat();
  }
  return parts.reduce((all, part) =>
    all.flatMap(first => part.map(second => [...first, ...second])),
  );
}

function neededFields(conditions, orderBy) {
  const matched = [];
  const sorted = orderBy.map(({field, direction}) => ({
    fieldPath: field.fieldPath,
    order: direction,
  }));

  for (const {op, field} of conditions) {
    const {fieldPath} = field;
    if (CONTAINS.includes(op)) {
      matched.push({fieldPath, arrayConfig: 'CONTAINS'});
    } else if (EQUALITIES.includes(op)) {
      matched.push({fieldPath, order: 'ASCENDING'});
    } else if (!sorted.some(each => each.fieldPath === fieldPath)) {
      sorted.push({fieldPath, order: 'ASCENDING'});
    }
  }
  return {
    matched,
    sorted: sorted.filter(({fieldPath}) => fieldPath !== '__name__'),
  };
}

const spell = fields =>
  fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);

/** The matched fields may come in any order, and the sorted ones follow in theirs. */
function serves({fields}, {matched, sorted}) {
  return (
    spell(fields.slice(0, matched.length)).sort().join() ===
      spell(matched).sort().join() &&
    spell(fields.slice(matched.length)).join() === spell(sorted).join()
  );
}

function needsComposite({matched, sorted}) {
  return sorted.length > 0 && matched.length + sorted.length > 1;
}

/** The entry that `indexes` lacks for a query in its wire form, if there is one. */
function missingIndex({from, where, orderBy = []}, indexes) {
  const collectionGroup = from[0].collectionId;
  const declared = indexes.filter(
    index => index.collectionGroup === collectionGroup,
  );
  const unserved = alternativesOf(where)
    .map(conditions => neededFields(conditions, orderBy))
    .find(
      needed =>
        needsComposite(needed) &&
        !declared.some(index => serves(index, needed)),
    );

  return (
    unserved && {
      collectionGroup,
      queryScope: 'COLLECTION',
      fields: [...unserved.matched, ...unserved.sorted],
    }
  );
}

module.exports = {missingIndex};
