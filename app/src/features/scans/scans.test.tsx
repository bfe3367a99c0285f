import { lira } from '@set-defteri/domain/money';
import { newExpense } from '@set-defteri/domain/test/production';
import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { choose, fill, press } from '../../../test/gestures';
import { hashOf, photoFile } from '../../../test/memory-disk';
import { scanningProduction } from '../../../test/memory-scans';
import { happen, renderApp } from '../../../test/render-app';

/** Its photos hold "1", "2" and so on. */
function memoryCamera(access) {
  let shots = 0;
  const lens = { hasTorch: true, capture: async () => photoFile(String(++shots)) };
  function Viewfinder({ torch, onReady }) {
    useEffect(() => onReady(lens), [onReady]);
    return <View testID={torch ? 'lit' : 'dark'} />;
  }
  return { requestAccess: async () => access, openSettings: null, Viewfinder };
}

async function openScan({ as = 'member', access = 'granted', gallery = [] } = {}) {
  const production = scanningProduction();
  const { projectId } = production;
  const filePicker = { pickPhotos: async () => gallery.map((content) => photoFile(content)), watchDrops: null };
  const ports = { camera: memoryCamera(access), filePicker };
  const app = await renderApp(production, { as: production[as], at: { name: 'home', projectId }, ports });
  await happen(() => app.navigation.push({ name: 'scan', projectId }));
  await screen.findByRole('heading', { name: 'Fiş tara' });
  return { ...production, ...app, reads: (...given) => happen(() => production.reads(...given)) };
}

async function shootOne() {
  await press('Fotoğraf çek');
  await screen.findByText('Fişi kontrol edin');
}

const valueOf = (label) => screen.getByLabelText(label).props.value;
const receiptOf = (content) => ({ hash: hashOf(content), mediaType: 'image/jpeg' });

test('an amount typed before the scan answers stays, and the untouched fields fill', async () => {
  const { reads, expenses } = await openScan();
  await shootOne();
  await fill('Tutar', '180,00');
  await reads('1', { amount: lira(130), vatAmount: 1182, confidence: { date: 0.59 } });

  expect([valueOf('Tutar'), valueOf('Tarih')]).toEqual(['180,00', '14.05.2026']);
  expect(screen.getAllByText('Emin olamadık. Fişle karşılaştırın.')).toHaveLength(1);
  await press('Onayla');
  expect(expenses()).toMatchObject([{ amount: lira(180), scannedAmount: lira(130), merchant: 'Kadıköy Büfe' }]);
});

test('where the reader fails, Retry and typing by hand are both offered, and the photo is kept', async () => {
  const { fails, expenses } = await openScan();
  await shootOne();
  await happen(() => fails('1'));
  expect(screen.getByRole('button', { name: 'Yeniden dene' })).toBeEnabled();

  await press('Elle gir');
  await fill('Tutar', '90');
  await choose('Taksi');
  await press('Onayla');
  expect(expenses()).toMatchObject([{ amount: lira(90), receipt: receiptOf('1'), receiptState: 'stored' }]);
});

test('a document in another currency is not booked until its amount is typed', async () => {
  const { reads, expenses } = await openScan();
  await shootOne();
  await reads('1', { currency: 'EUR' });
  expect(screen.getByText('Bu belge EUR cinsinden')).toBeVisible();
  await press('Onayla');
  expect(expenses()).toEqual([]);

  await fill('Tutar', '66.000');
  await press('Onayla');
  expect(expenses()).toMatchObject([{ amount: lira(66_000), vatAmount: lira(6000) }]);
});

test('one tap confirms the sure drafts, and leaves the unsure, the foreign and the suspected duplicates', async () => {
  const gallery = ['sure', 'also sure', 'unsure', 'foreign', 'twin', 'other twin', "a teammate's", 'unread'];
  const { reads, expenses, owner } = await openScan({ gallery });
  owner.spends({ merchant: 'Entered before', receipt: receiptOf("a teammate's") });
  await press('Galeri');
  await screen.findByText('8 fişten 0 tanesi işlendi');
  for (const merchant of ['sure', 'also sure', "a teammate's"]) await reads(merchant, { merchant });
  await reads('unsure', { merchant: 'unsure', confidence: { amount: 0.3 } });
  await reads('foreign', { merchant: 'foreign', currency: 'USD' });
  for (const content of ['twin', 'other twin']) await reads(content);

  await press('Hazır 2 fişi onayla');
  expect(expenses().map(({ merchant }) => merchant)).toEqual(['Entered before', 'sure', 'also sure']);
  expect(screen.getByText('6 fişten 5 tanesi işlendi')).toBeVisible();
});

test('in a batch, leaving a draft for later or confirming it opens the next', async () => {
  const gallery = ['first', 'second', 'third'];
  const { reads, expenses } = await openScan({ gallery });
  await press('Galeri');
  await press(/1\. fiş/);
  for (const merchant of gallery) await reads(merchant, { merchant });

  await press('Sonraya bırak');
  await press('Onayla');
  expect(expenses()).toMatchObject([{ merchant: 'second' }]);
  expect(valueOf(/^İş yeri/)).toBe('third');
  expect(screen.getByText('2 / 2 · Kısa Film')).toBeVisible();
});

test("correcting one of a shop's receipts names and files the others that wait", async () => {
  const gallery = ['first', 'same shop', 'other shop'];
  const { reads, expenses } = await openScan({ gallery });
  await press('Galeri');
  await press(/1\. fiş/);
  const misread = { merchant: 'Yilmaz Ins', confidence: { merchant: 0.4, category: 0.3 } };
  await reads('first', { ...misread, sellerTaxId: '4789650926' });
  await reads('same shop', { ...misread, sellerTaxId: '4789650926', date: '2026-05-13' });
  await reads('other shop', { ...misread, date: '2026-05-12' });

  await fill(/^İş yeri/, 'Yılmaz Taksi');
  await choose('Taksi');
  await press('Onayla');
  expect(screen.queryByText('Emin olamadık. Fişle karşılaştırın.')).toBeNull();
  await press('Onayla');
  const corrected = { merchant: 'Yılmaz Taksi', category: 'taxi' };
  expect(expenses()).toMatchObject([corrected, corrected]);
  expect(valueOf(/^İş yeri/)).toBe('Yilmaz Ins');
});

test('confirming a draft that another tab has just confirmed makes no second expense', async () => {
  const { reads, expenses, member, navigator } = await openScan();
  await shootOne();
  await reads('1');
  member.does({ ...newExpense(member.id), expenseId: navigator.current().draftId });

  await press('Onayla');
  expect(expenses()).toMatchObject([{ merchant: 'Kadıköy Büfe' }]);
});

test("a member is warned of a teammate's duplicate without seeing it, and can still confirm", async () => {
  const { reads, expenses, owner } = await openScan();
  owner.spends({ receipt: receiptOf('1') });
  await shootOne();
  await reads('1');

  expect(await screen.findByText('Ekipten biri bu belgeyi daha önce girmiş.')).toBeVisible();
  expect(screen.queryByText(/Selin/)).toBeNull();
  await press('Onayla');
  expect(expenses()).toHaveLength(2);
});

test('the expense form shows an owner whose entry is alike, with no connection', async () => {
  const { member, services, device, navigation, projectId } = await openScan({ as: 'owner' });
  member.spends({ merchant: 'Kadıköy Büfe', amount: lira(120) });
  await happen(() => services.workspace().syncNow());
  await happen(() => device.online.set(false));
  await happen(() => navigation.push({ name: 'newExpense', projectId }));
  await fill('Tutar', '120');
  await fill(/^İş yeri/, 'kadikoy bufe');

  expect(await screen.findByText(/Aynı iş yeri, gün ve tutarla bir kayıt var: Emre/)).toBeVisible();
});

test('a batch holds twenty, names what it left out, and another can start at once', async () => {
  await openScan({ gallery: Array.from({ length: 21 }, (_, index) => `picked ${index}`) });
  await choose('Toplu');
  await press('Fotoğraf çek');
  await press('Galeri');
  expect(screen.getByText('20/20')).toBeVisible();
  expect(screen.getByText('2 dosya eklenmedi')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Fotoğraf çek' })).toBeDisabled();

  await press('Yeni grup');
  await press('Fotoğraf çek');
  expect(screen.getByText('1/20')).toBeVisible();
  expect(screen.getByRole('button', { name: 'İncele, 21' })).toBeEnabled();
});

test('the torch lights', async () => {
  await openScan();
  await press('Fener', 'switch');
  expect(screen.getByTestId('lit')).toBeOnTheScreen();
});

test('a full disk is said at the shutter', async () => {
  const { device } = await openScan();
  device.disk.full = true;
  await press('Fotoğraf çek');
  expect(screen.getByText(/Cihazda yer kalmadığı için kaydedilemedi/)).toBeVisible();
});

test('a denied camera is explained, and the gallery offered', async () => {
  await openScan({ access: 'denied', gallery: ['picked'] });
  expect(await screen.findByText('Kamera izni verilmedi')).toBeVisible();
  await press('Galeriden seç');
  expect(await screen.findByText('Fiş okunuyor…')).toBeVisible();
});

test('someone who was removed still sees their draft, and can discard it', async () => {
  const { reads, owner, member, clock, navigation } = await openScan();
  await shootOne();
  await reads('1');
  owner.does({ type: 'crew.remove', membershipId: member.id });
  await happen(() => clock.pass(5000));
  await happen(() => navigation.switchTo({ name: 'projects' }));

  await press(/Kadıköy Büfe/);
  expect(await screen.findByLabelText('Fişin görüntüsü')).toBeOnTheScreen();
  await press('Fişi sil');
  expect(screen.queryByText('Kadıköy Büfe')).toBeNull();
});
