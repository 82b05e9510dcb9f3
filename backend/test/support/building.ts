/** A property with an administrator, to which tests add people through the API. `signIn` gives a client. */
export async function createBuilding(signIn, administrator, values) {
  const property = await administrator.ok.post('/properties', {
    name: 'A/B Søgården',
    type: 'coop',
    ...values,
  });
  const path = `/properties/${property.id}`;
  const units = new Map();

  /** The id of a unit, which is created at first mention. */
  function unit(label) {
    if (!units.has(label))
      units.set(
        label,
        administrator.ok.post(`${path}/units`, { label }).then(({ id }) => id),
      );
    return units.get(label);
  }

  /** Gives someone a membership: a new person, or `person`. Returns their client, with that membership's ids. */
  async function add(role, label?, { person, ...profile } = {}) {
    const client = person ?? (await signIn(profile));
    const unitId = label && (await unit(label));
    const member = await administrator.ok.post(`${path}/members`, {
      email: client.email,
      role,
      unit_id: unitId,
      takes_over: false,
    });
    await client.ok.post('/invitations/claim');
    return { ...client, memberId: member.id, unitId };
  }

  return { id: property.id, path, administrator, unit, add };
}
