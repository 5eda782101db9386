import {sampleCalls} from '../../dev/sampleCalls';
import {createApi} from '../../functions/src/api';
import {handlers} from '../../functions/src/handlers';
import {
  givenAdmin,
  givenCoach,
  givenMember,
  givenStaff,
} from '../support/people';
import {server} from '../support/server';

const GIVEN = {
  newcomer: givenMember,
  member: givenMember,
  staff: givenStaff,
  coach: givenCoach,
  admin: givenAdmin,
};
const ODD_VALUES = [undefined, null, '', -1, true, [], [null], [[]], [{}]];
const PATHS = ['users/someone', '../users', '.', '__name__'];

/** The refusal's code. Any other error, which a client sees as `internal`, fails the test. */
async function outcomeOf(name, auth, input) {
  try {
    await createApi(server).run({auth, data: {name, input}});
    return 'done';
  } catch (error) {
    if (error.details?.code) {
      return error.details.code;
    }
    throw new Error(`${name} crashed on ${JSON.stringify(input)}`, {
      cause: error,
    });
  }
}

function oversized(value) {
  if (Array.isArray(value)) {
    return Array(1000).fill(value[0]);
  }
  return typeof value === 'number' ? 1e9 : 'x'.repeat(100_000);
}

test.each(Object.keys(handlers))(
  '%s refuses a signed-out caller',
  async name => {
    expect(await outcomeOf(name, undefined, sampleCalls[name].input)).toBe(
      'signed-out',
    );
  },
);

test.each([undefined, 'bookSauna', 'constructor'])(
  'a call named %s is refused',
  async name => {
    const {id} = await givenMember();

    expect(await outcomeOf(name, {uid: id, token: {}}, {})).toBe('invalid');
  },
);

const withInput = Object.entries(sampleCalls).filter(([, {input}]) => input);

describe.each(withInput)('%s', (name, {by, input}) => {
  const fields = Object.keys(input);
  let send;

  beforeEach(async () => {
    const {id, role} = await GIVEN[by]();
    send = data => outcomeOf(name, {uid: id, token: {role}}, data);
  });

  /** Spoils one field at a time, and lists the fields where that went unnoticed. */
  async function unnoticed(spoiled, valuesFor) {
    const found = [];
    for (const field of spoiled) {
      for (const value of valuesFor(input[field])) {
        if ((await send({...input, [field]: value})) !== 'invalid') {
          found.push(field);
        }
      }
    }
    return found;
  }

  test('refuses missing input', async () => {
    const outcomes = await Promise.all([null, {}, [], 'text', 7].map(send));

    expect(new Set(outcomes)).toEqual(new Set(['invalid']));
  });

  test('refuses a field of the wrong type', async () => {
    expect(await unnoticed(fields, () => [{a: 1}, {toString: 1}])).toEqual([]);
  });

  test('refuses an oversized field', async () => {
    expect(await unnoticed(fields, value => [oversized(value)])).toEqual([]);
  });

  test('refuses a path in place of an id', async () => {
    const ids = fields.filter(field => /^id$|Ids?$/.test(field));
    const paths = id => PATHS.map(path => (Array.isArray(id) ? [path] : path));

    expect(await unnoticed(ids, paths)).toEqual([]);
  });

  test('gives an answer or a coded refusal whatever a field holds', async () => {
    for (const field of fields) {
      for (const value of ODD_VALUES) {
        expect(await send({...input, [field]: value})).toMatch(/^[a-z-]+$/);
      }
    }
  });
});
