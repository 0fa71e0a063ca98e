import { membershipSchema, sessionSchema } from '@lotlight/domain/account';
import { describeBothApis, refusal } from './bothApis';

const bearer = session => ({ authorization: `Bearer ${session.sessionToken}` });

describeBothApis(api => {
  test('signs in, refreshes and signs out', async () => {
    const { email, password } = await api.addUser();
    const { post, get } = api.anonymous;
    expect(
      await post('/auth/login', { email, password: 'not the password' }),
    ).toMatchObject(
      refusal(401, 'wrong_credentials', { message: 'Wrong email or password' }),
    );

    const login = await post('/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password,
    });
    const { refreshToken, user } = sessionSchema.parse(login.body);
    const { body: renewed } = await post('/auth/refresh', { refreshToken });
    expect(renewed.refreshToken).not.toBe(refreshToken);
    expect((await get('/me', bearer(renewed))).body).toEqual(user);
    expect((await get('/me/memberships', bearer(renewed))).body).toEqual({
      items: [],
      nextCursor: null,
    });

    expect((await post('/auth/logout', {}, bearer(renewed))).status).toBe(204);
    expect(await get('/me', bearer(renewed))).toMatchObject(
      refusal(401, 'unauthenticated'),
    );
  });

  test('lists each membership with its permissions', async () => {
    const owner = await api.addMember('owner');
    const dealership = await api.addDealership({ name: 'Summit Auto' });
    await api.addMember('sales', { user: owner.user, dealership });
    const { body } = await owner.get('/me/memberships');
    expect(membershipSchema.array().parse(body.items)).toMatchObject([
      {
        role: 'owner',
        permissions: { editVehicles: true, managePhotos: true },
      },
      {
        role: 'sales',
        dealership: { name: 'Summit Auto' },
        permissions: { editVehicles: false, workLeads: true },
      },
    ]);
  });

  test('refuses what a member may not do, and hides other dealerships', async () => {
    const manager = await api.addMember('manager');
    const { dealership } = manager;
    const car = await manager.addVehicle();
    const lead = await manager.addLead();
    const reader = await api.addMember('sales', {
      dealership,
      permissions: { workLeads: false, viewDashboard: false },
    });
    const stranger = await api.addMember('owner');
    const noPermission = refusal(403, 'forbidden', {
      message: "You don't have permission",
    });

    expect((await reader.get(`/vehicles/${car.id}`)).body).toEqual(car);
    expect(
      await reader.patch(`/vehicles/${car.id}`, { mileage: 1 }),
    ).toMatchObject(noPermission);
    expect(await reader.get('/leads')).toMatchObject(noPermission);
    expect(await reader.get('/dashboard')).toMatchObject(noPermission);
    expect(
      await manager.put(`/vehicles/${car.id}/photos`, { photoPaths: [] }),
    ).toMatchObject(noPermission);
    expect(
      await stranger.get('/vehicles', { 'x-dealership-id': dealership.id }),
    ).toMatchObject(noPermission);
    expect(await stranger.get(`/vehicles/${car.id}`)).toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(await stranger.get(`/leads/${lead.id}`)).toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  test('writes no description without consent, or without a provider', async () => {
    const manager = await api.addMember('manager');
    const consent = accepted =>
      manager.post(`/dealerships/${manager.dealership.id}/ai-consent`, {
        accepted,
      });
    const generate = () => manager.post('/ai/description', { mileage: 5 });

    expect((await consent(true)).body.aiConsent.acceptedBy).toBe(
      manager.user.id,
    );
    expect(await generate()).toMatchObject(
      refusal(503, 'unavailable', {
        message: "Couldn't generate; write it yourself",
      }),
    );
    expect((await consent(false)).body.aiConsent).toBeNull();
    expect(await generate()).toMatchObject(refusal(403, 'consent_required'));
  });
});
