// The emulator serves any query. Importing this module makes the Admin SDK throw, as Firestore
// does, for a query that firestore.indexes.json has no index for.
import { isDeepStrictEqual } from 'node:util';

import { Query, Transaction } from 'firebase-admin/firestore';

import indexConfig from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

// A shape is `{ collectionName, equalityFields, sortOrders }`. An inequality implies an order.
const shapesByQuery = new WeakMap();

function getShape(query) {
  const collectionShape = { collectionName: query.id, equalityFields: [], sortOrders: {} };
  return shapesByQuery.get(query) ?? collectionShape;
}

function addOrder(shape, field, direction = 'asc') {
  // Every index ends in FieldPath.documentId().
  if (typeof field !== 'string') return shape;
  return { ...shape, sortOrders: { ...shape.sortOrders, [field]: ORDERS[direction] } };
}

function addFilter(shape, field, operator) {
  if (!EQUALITY_OPERATORS.includes(operator)) return addOrder(shape, field);
  return { ...shape, equalityFields: [...shape.equalityFields, field] };
}

function matchesCompositeIndex({ equalityFields, sortOrders }, { fields }) {
  const entries = fields.map(({ fieldPath, order }) => [fieldPath, order]);
  return (
    entries.slice(0, equalityFields.length).every(([field]) => equalityFields.includes(field)) &&
    isDeepStrictEqual(entries.slice(equalityFields.length), Object.entries(sortOrders))
  );
}

function hasIndex(shape) {
  const isOfCollection = ({ collectionGroup }) => collectionGroup === shape.collectionName;
  const fields = [...shape.equalityFields, ...Object.keys(shape.sortOrders)];
  // Firestore merges single-field indexes for equality filters alone.
  if (fields.length === 1 || fields.length === shape.equalityFields.length) {
    const exemptions = indexConfig.fieldOverrides.filter(isOfCollection);
    return !exemptions.some(({ fieldPath }) => fields.includes(fieldPath));
  }
  const compositeIndexes = indexConfig.indexes.filter(isOfCollection);
  return compositeIndexes.some((index) => matchesCompositeIndex(shape, index));
}

function trackShape(methodName, updateShape = (shape) => shape) {
  const deriveQuery = Query.prototype[methodName];
  Query.prototype[methodName] = function deriveTrackedQuery(...args) {
    const query = deriveQuery.apply(this, args);
    shapesByQuery.set(query, updateShape(getShape(this), ...args));
    return query;
  };
}

function requireIndex(prototype, methodName) {
  const read = prototype[methodName];
  prototype[methodName] = function readIfIndexed(...args) {
    const query = [this, ...args].find((value) => value instanceof Query);
    if (query && !hasIndex(getShape(query))) {
      throw new Error(`firestore.indexes.json has no index for ${JSON.stringify(getShape(query))}`);
    }
    return read.apply(this, args);
  };
}

trackShape('where', addFilter);
trackShape('orderBy', addOrder);
['select', 'limit', 'startAfter'].forEach((methodName) => trackShape(methodName));
requireIndex(Query.prototype, 'get');
requireIndex(Query.prototype, 'count');
requireIndex(Transaction.prototype, 'get');
