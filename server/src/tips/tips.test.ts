import {expect, it} from 'vitest';

import {expectRefusal, newId, useServer} from '../testing/vitest/suite.ts';

const {server} = useServer();
const store = async (person, action) =>
  (await person.post('/trial/receipts', {action})).body.receipt;

it('sets adFree for good once the receipt is verified, and restores it', async () => {
  const amal = await server.signIn();
  expect(await store(amal, 'restore')).toBeNull();
  const receipt = await store(amal, 'purchase');
  expect((await amal.get('/profile')).body.adFree).toBe(false);
  expect((await amal.post('/tips', {receipt})).body.adFree).toBe(true);

  await server.restart();
  const newPhone = await server.signIn('Amal', amal.subject);
  const restored = await newPhone.post('/tips', {
    receipt: await store(newPhone, 'restore'),
  });
  expect(restored.status).toBe(200);
  await newPhone.post('/tips', {receipt: 'forged'});
  expect((await newPhone.get('/profile')).body.adFree).toBe(true);
});

it("changes nothing for a forged receipt or someone else's", async () => {
  const [amal, badr] = [await server.signIn(), await server.signIn()];
  for (const receipt of [await store(amal, 'purchase'), newId(), 'null']) {
    expectRefusal(await badr.post('/tips', {receipt}), 422, 'receipt_invalid');
  }
  expect((await badr.get('/profile')).body.adFree).toBe(false);
});
