import {
  leadActivitySchema,
  leadSchema,
  summarizeLead,
} from '@lotlight/domain/lead';
import { summaryOf } from '@lotlight/domain/vehicleList';
import { describeBothApis, refusal } from './bothApis';

describeBothApis(api => {
  let owner;
  beforeEach(async () => {
    owner = await api.addMember('owner');
  });
  const list = async path => (await owner.get(path)).body.items;

  test("links a lead to this dealership's car only", async () => {
    const car = await owner.addVehicle();
    const lead = await owner.addLead({ vehicleId: car.id });
    await owner.addLead({ buyerName: 'Someone Else' });
    expect(leadSchema.strict().parse(lead)).toMatchObject({
      status: 'new',
      vehicle: summaryOf(car),
    });
    expect(await list(`/leads?vehicleId=${car.id}`)).toEqual([
      summarizeLead(lead),
    ]);

    const stranger = await api.addMember('owner');
    expect(
      await stranger.post('/leads', { buyerName: 'Dana', vehicleId: car.id }),
    ).toMatchObject(refusal(400, 'invalid'));
  });

  test('finds a buyer by a phone number however it is punctuated', async () => {
    const { id } = await owner.addLead({ buyerPhone: '(312) 555-0142' });
    await owner.addLead({ buyerName: 'Someone Else' });
    expect(await list('/leads?q=312.555.0142')).toMatchObject([{ id }]);
  });

  test('logs a call and a move, and gives the lead to who acted', async () => {
    const { id } = await owner.addLead();
    expect((await owner.get('/dashboard')).body).toMatchObject({
      newLeads: 1,
      leadsWaiting: 1,
      medianResponseSeconds: null,
    });

    expect(
      await owner.post(`/leads/${id}/activities`, { type: 'note' }),
    ).toMatchObject(refusal(400, 'invalid'));
    const call = await owner.post(`/leads/${id}/activities`, { type: 'call' });
    const moved = await owner.patch(`/leads/${id}`, {
      status: 'contacted',
      followUpOn: '2020-01-01',
    });
    expect(moved.body).toMatchObject({
      assigneeName: 'Robin Vega',
      waitingSince: null,
    });
    expect(await list(`/leads/${id}/activities`)).toMatchObject([
      { type: 'status', fromStatus: 'new', toStatus: 'contacted' },
      leadActivitySchema.parse(call.body),
      { type: 'created' },
    ]);

    expect(await list('/leads?status=new')).toEqual([]);
    expect(
      await list('/leads?status=contacted&mine=true&due=true'),
    ).toMatchObject([{ id }]);
    expect(await list('/leads/assignees')).toEqual([
      { id: owner.user.id, name: 'Robin Vega' },
    ]);
    expect((await owner.get('/leads/counts')).body).toEqual({
      new: 0,
      contacted: 1,
      qualified: 0,
      won: 0,
      lost: 0,
    });
    const { body: dashboard } = await owner.get('/dashboard');
    expect(dashboard).toMatchObject({
      leadsWaiting: 0,
      medianResponseSeconds: expect.any(Number),
    });
    expect(dashboard.recentActivity[0]).toMatchObject({
      leadId: id,
      type: 'status',
      buyerName: 'Dana Whitlock',
    });
  });

  test('keeps leads off the dashboard of someone who may not work them', async () => {
    await owner.addLead();
    const reader = await api.addMember('sales', {
      dealership: owner.dealership,
      permissions: { workLeads: false },
    });
    expect((await reader.get('/dashboard')).body).toMatchObject({
      newLeads: 0,
      recentActivity: [],
      leadsWaiting: 0,
    });
  });
});
