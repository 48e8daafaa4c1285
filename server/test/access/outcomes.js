/**
 * The callers of the table. The album belongs to `owner`, and its audience is
 * `member` and `deactivated`, a former administrator. `guest` has entered the
 * password of the album's link.
 */
export const ROLES = [
  'anonymous',
  'guest',
  'excluded',
  'member',
  'owner',
  'administrator',
  'deactivated',
];

export const SIGN_IN_REDIRECT = '303 to /admin/sign-in';

export function expectForAll(outcome, outcomesByRole) {
  return {
    ...Object.fromEntries(ROLES.map(role => [role, outcome])),
    ...outcomesByRole,
  };
}

/** Any active member gets `status`. */
export function expectForMembers(status, outcomesByRole) {
  return expectForAll(status, {
    anonymous: 401,
    guest: 401,
    deactivated: 401,
    ...outcomesByRole,
  });
}

/** The album's audience gets `status`; for other members it does not exist. */
export function expectForAudience(status) {
  return expectForMembers(404, { owner: status, member: status });
}

/** The owner gets `status`; the rest of the audience may only read. */
export function expectForOwner(status) {
  return expectForMembers(404, { owner: status, member: 403 });
}

/** The owner gets `status`; for anyone else the resource does not exist. */
export function expectForOwnerPrivately(status) {
  return expectForMembers(404, { owner: status });
}

export function expectForAdministrator(status) {
  return expectForAll(SIGN_IN_REDIRECT, { administrator: status });
}

export function expectForGuest(status) {
  return expectForAll(401, { guest: status });
}
