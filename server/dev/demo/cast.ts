import type { DefaultCategory } from '@set-defteri/domain/categories';

// Everyone and every business here is made up.

export const PASSWORD = 'demo1234';

export const CAST = {
  selin: { name: 'Selin Karaca', email: 'selin@example.com', job: 'owner, production accountant' },
  efe: { name: 'Efe Yalçın', email: 'efe@example.com', job: 'member, art assistant' },
  ipek: { name: 'İpek Doğan', email: 'ipek@example.com', job: 'member, costume assistant' },
  can: { name: 'Can Öztürk', email: 'can@example.com', job: 'member, set runner' },
  zeynep: { name: 'Zeynep Işık', email: 'zeynep@example.com', job: 'member, assistant director' },
};

export const DRIVER_WITHOUT_ACCOUNT = 'Hasan Çelik';
export const INVITED_ADDRESS = 'deniz@example.com';

export const DEPARTMENT_OF = {
  selin: 'Yapım',
  zeynep: 'Reji',
  efe: 'Sanat',
  ipek: 'Kostüm',
  can: 'Set',
  hasan: 'Ulaşım',
};
export type Spender = keyof typeof DEPARTMENT_OF;

export interface Shop {
  merchant: string;
  item: string;
  category: DefaultCategory;
  vatRate: number;
  usualLira: number;
}

const shop = (merchant: string, item: string, category: DefaultCategory, vatRate: number, usualLira: number): Shop => ({
  merchant,
  item,
  category,
  vatRate,
  usualLira,
});

export const SHOPS = {
  buffet: shop('Kadıköy Büfe', 'Yiyecek', 'meals', 10, 900),
  canteen: shop('Balat Esnaf Lokantası', 'Yiyecek', 'meals', 10, 2400),
  market: shop('Gündoğusu Market', 'Su, çay, şeker', 'meals', 1, 850),
  taxi: shop('Poyraz Taksi', 'Taksi ücreti', 'taxi', 20, 480),
  fuel: shop('Karayel Petrol', 'Motorin', 'transport', 20, 2600),
  parking: shop('Rıhtım Otopark', 'Otopark', 'transport', 20, 350),
  hardware: shop('Çınaraltı Hırdavat', 'Boya, fırça', 'art_equipment', 20, 1900),
  florist: shop('Erguvan Çiçekçilik', 'Kesme çiçek', 'art_equipment', 20, 1200),
  antiques: shop('Sandık Eski Eşya', 'Dekor aksesuarı', 'art_equipment', 20, 3200),
  fabric: shop('İbrişim Kumaş', 'Kumaş', 'costume', 10, 3400),
  cleaner: shop('Akça Kuru Temizleme', 'Kuru temizleme', 'costume', 20, 1100),
  copies: shop('Divit Kırtasiye', 'Senaryo baskısı', 'office', 20, 650),
  phone: shop('Kule İletişim', 'Mobil internet', 'communication', 20, 550),
};

/** Where each person goes with their advance, in turn. */
export const ROUNDS: [Spender, Shop[]][] = [
  ['can', [SHOPS.canteen, SHOPS.market, SHOPS.buffet]],
  ['efe', [SHOPS.hardware, SHOPS.florist, SHOPS.taxi, SHOPS.antiques]],
  ['ipek', [SHOPS.fabric, SHOPS.cleaner, SHOPS.taxi]],
  ['zeynep', [SHOPS.copies, SHOPS.taxi, SHOPS.buffet, SHOPS.phone]],
  ['hasan', [SHOPS.fuel, SHOPS.parking]],
];

/** What the company pays against an invoice, for each episode. */
export const SUPPLIERS = [
  shop('Keşişleme Kamera Işık Ltd. Şti.', 'Kamera ve lens kiralama', 'art_equipment', 20, 21_000),
  shop('Sofra Set Yemekleri Ltd. Şti.', 'Set yemeği', 'meals', 10, 17_000),
  shop('Kandilli Köşk İşletmesi A.Ş.', 'Çekim mekânı kirası', 'venue', 20, 26_000),
  shop('Meltem Konak Otel', 'Oyuncu konaklaması', 'accommodation', 10, 9000),
];
