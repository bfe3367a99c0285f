import type { Language } from '@set-defteri/domain/text';

/**
 * The words of expense forms, by what they mean. A title is understood from the meanings of its words, so their
 * case, accents and endings do not matter. A hyphen joins the words of a phrase, which counts before its parts.
 */
export const VOCABULARY = {
  date: { tr: 'tarih tar trh valör', en: 'date dated dt' },
  day: { tr: 'gün günü zaman ne-zaman', en: 'day when' },
  period: { tr: 'dönem tarihleri hafta ay ayı aralık periyot', en: 'period week month range dates time-period' },
  start: {
    tr: 'başlangıç başlama başı ilk gidiş baş',
    en: 'start starting begin beginning from first commencing departure initial',
  },
  end: { tr: 'bitiş son sonu dönüş bit', en: 'end ending ended until through last return' },
  number: { tr: 'no nosu nu numara sayı referans', en: '# nr num number id ref reference' },
  code: { tr: 'kod kodu', en: 'code coding gl nominal charge-to charged-to' },
  sequence: { tr: 'sıra s sn satır kalem-no kayıt', en: 'line ln row sr sl serial seq entry index ser' },
  receipt: {
    tr: 'fiş fişi fişin makbuz dekont pusula adisyon',
    en: 'receipt rcpt voucher slip ticket docket proof tax-receipt vat-receipt',
  },
  document: {
    tr: 'belge seri-sıra evrak fatura ft fat ftr vesika',
    en: 'document doc invoice inv bill tax-invoice vat-invoice',
  },
  taxId: { tr: 'vkn tckn vn v-no tc kimlik vergi-daire-no vergi-daire-numara', en: 'tin ein abn reg registration' },

  amount: {
    tr: 'tutar karşılığı bedel meblağ ücret maliyet değer para ne-kadar',
    en: 'amount amt cost value sum fee charge money funds outlay equivalent how-much amount-per-receipt',
  },
  price: { tr: 'fiyat fiat', en: 'price' },
  total: { tr: 'toplam top yekün sayfa-toplam', en: 'total tot page-total total-this-page' },
  gross: {
    tr: 'kdvli vergili kdv-li kdv-ile brüt',
    en: 'gross with-vat with-tax w-tax w-vat after-tax',
  },
  included: { tr: 'dahil dhl', en: 'inc incl including included inclusive' },
  net: {
    tr: 'hariç hrç kdvsiz vergisiz kdv-siz matrah öncesi',
    en: `net nett ex exc excl excluding excluded exclusive before pre-tax pre-vat pretax without wo less-vat less-tax
      taxable vatable base`,
  },
  subtotal: { tr: 'ara-toplam aratoplam', en: 'subtotal sub-total' },
  vat: { tr: 'kdv kdvsi vergi katma-değer', en: 'vat tax taxes gst hst vat-included-in tax-included-in' },
  rate: { tr: 'oran yüzde dilim', en: '% rate percent percentage pct' },
  paid: {
    tr: 'ödenen ödenecek harcanan talep ödendi ödediği harcandı harcadığı',
    en: 'paid spent spend purchased claimed claim payable request requested reimbursable reimbursement reimbursed',
  },
  payment: {
    tr: 'ödeme',
    en: 'payment pay pmt paid-by paid-with paid-from paid-via how-paid tender payment-source funding-source',
  },
  lira: { tr: 'tl try ₺ lira', en: '' },
  sign: { tr: 'dolar', en: '$ € £ sterling pound usd eur euro gbp cad aud dollar' },
  currency: { tr: 'para-birim para-cinsi döviz-cinsi döviz-türü pb', en: 'currency curr cur ccy' },
  foreign: { tr: 'döviz yabancı', en: 'foreign fx original local' },
  exchange: { tr: 'kur kuru', en: 'exchange exch fx-rate conversion' },
  quantity: { tr: 'adet adedi', en: 'quantity qty units' },
  measure: { tr: 'miktar', en: '' },
  unit: { tr: 'birim br', en: 'unit each per' },
  debit: {
    tr: 'borç çıkan çıkış tediye avanstan',
    en: 'debit dr out outflow outgoing withdrawal withdrawn disbursement disbursed',
  },
  income: {
    tr: 'alacak giren giriş gelen gelir tahsilat',
    en: 'credit cr income inflow deposit deposited received money-in cash-in paid-in top-up',
  },
  cash: { tr: 'nakit nakden peşin cepten', en: 'cash out-of-pocket' },
  card: { tr: 'kart kk havale eft', en: 'card credit-card debit-card cc company-paid' },
  advance: {
    tr: 'avans ön-ödeme',
    en: 'advance advanced float imprest opening-float opening-cash starting-cash beginning-cash',
  },
  handed: {
    tr: 'alınan verilen teslim-alınan teslim-edilen çekilen tahsis aldığı',
    en: 'given issued provided drawn taken allocated',
  },
  balance: {
    tr: 'kalan artan bakiye fark kümülatif mevcut artık eldeki para-üstü',
    en: `balance remaining left unspent unused on-hand running cumulative difference leftover cash-in-hand surplus
      closing`,
  },
  owed: { tr: 'iade vade', en: 'due owed owing returned refund' },
  opening: {
    tr: 'devir devreden açılış önceki nakli-yekün',
    en: 'opening previous brought-forward carried-forward bf',
  },

  expense: {
    tr: 'masraf harcama gider sarf alım alış alışveriş satınalma işlem',
    en: 'expense exp expenditure purchase transaction txn trans',
  },
  merchant: {
    tr: `firma satıcı satan işyeri iş-yeri işletme mağaza dükkan tedarikçi ünvan cari kurum kuruluş müessese esnaf
      kimden kime nereden nereye alındığı alınan-yer alacaklı karşı-taraf muhatap kesen istasyon market bayi
      sağlayıcı taşeron hizmet-veren belgeyi-veren belge-sahibi mükellef satış-noktası ödeme-alan mekan-adı
      ödenen-kişi ödeme-yapılan fatura-sahibi ödeme-yapıldığı para-alan tesis alıcı satış-yapan`,
    en: `merchant vendor supplier seller store shop retailer provider establishment outlet trader counterparty firm
      party paid-to to-whom who-to who-from you-pay bought-from purchased-from business-name organisation
      organization creditor issuer entity sold-by billed-by issued-by purchased-at receipt-from bought-at payment-to
      made-to who-was-paid invoice-from billed-from biller dealer name-on-receipt from-whom purchase-location`,
  },
  /** The merchant on a line, and the member above the lines. */
  payee: {
    tr: 'lehtar hak-sahibi yüklenici',
    en: 'payee pay-to payable-to beneficiary recipient contractor reimburse-to given-to',
  },
  company: { tr: 'şirket ajans', en: 'company business contact agency' },
  place: { tr: 'yer yeri nerede nokta', en: 'where place source spent-at paid-at' },
  description: {
    tr: 'açıklama açık açk izahat izah detay ayrıntı konu içerik mahiyet tanım bilgi mevzu cins-ve-miktar',
    en: `description desc descr detail detailed particulars explanation narrative narration subject text information
      info`,
  },
  purpose: {
    tr: `amaç neden sebep gerekçe niçin ne ne-için ne-alındı ne-alındığı alınanlar nerede-kullanıldı kullanıldığı-yer
      kullanım-yeri`,
    en: 'purpose reason what why justification activity used-for',
  },
  goods: {
    tr: 'ürün malzeme mal malın hizmet yapılan-iş yapılan-işin işin-nevi işin-cinsi',
    en: 'item goods product service article material',
  },
  remark: { tr: 'not notu notlar düşünce yorum', en: 'note remark comment memo usage' },
  category: {
    tr: 'kategori kalem grup sınıf başlık fasıl sektör',
    en: 'category categories cat class classification head heading group tag cost-item spend-type',
  },
  kind: { tr: 'tür türü türleri tip tipi cins çeşit nevi nitelik', en: 'type kind nature' },
  method: { tr: 'şekil şekli yöntem biçim kaynak kaynağı nasıl ödeme-aracı ödeme-kanalı', en: 'method mode how using' },
  account: { tr: 'hesap muhasebe', en: 'account acct acc ledger' },
  budget: { tr: 'bütçe ödenek', en: 'budget' },

  person: {
    tr: `personel çalışan harcayan yapan kişi soyad soyisim sorumlu sahibi kim talep-eden avans-alan ödeyen ekip-üyesi
      kullanan kullanıcı şoför sürücü beyan-eden kasa-sorumlusu görevli satın-alan hamil yetkili mutemet getiren
      sayın avans-verilen`,
    en: `employee staff claimant member person crew who requestor requester traveler traveller purchaser buyer
      custodian cardholder holder user driver check-payable cheque-payable spender surname spent-by submitted-by
      requested-by claimed-by purchased-by bought-by incurred-by issued-to applicant submitter freelancer officer
      emp shopper participant student volunteer payer owner individual`,
  },
  author: { tr: 'hazırlayan düzenleyen dolduran teslim-eden', en: 'prepared completed compiled filled kept' },
  role: { tr: 'asistan yardımcı koordinatör', en: 'assistant coordinator' },
  receiver: { tr: 'teslim-alan', en: 'received-by collected-by' },
  name: { tr: 'ad adı adınız isim ismi adına', en: 'name' },
  department: {
    tr: `departman dpt dep ekip ekibi masraf-merkezi çalıştığı-bölüm çalışma-grubu kısım kısmı müdürlük şeflik servisi
      daire`,
    en: 'department dept division team cost-centre cost-center business-unit section',
  },
  episode: { tr: 'bölüm böl blm', en: 'episode ep epi eps' },
  project: {
    tr: `proje yapım film dizi prodüksiyon işin iş-adı eser kampanya etkinlik faaliyet organizasyon klip reklam
      belgesel çekim-adı`,
    en: `project production show job picture series programme program movie campaign working-title charge-these event
      feature prod shoot-name`,
  },
  shoot: { tr: 'set çekim', en: 'shoot filming' },
  approval: {
    tr: 'onay onaylayan onaylanan onaylayacak tasdik',
    en: `approved approver approval authorized authorised head-of-department department-head dept-head hod approving
      reports-to reporting-manager`,
  },
  /** The approver, unless it ends a job title. */
  superior: { tr: 'yönetici amir müdür şef şefi', en: 'manager supervisor' },
  signature: {
    tr: 'imza paraf kaşe kontrol',
    en: 'signature signed sign initials checked reviewed audited verified entered processed posted',
  },
  heading: {
    tr: `form liste rapor cetvel çizelge tablo beyan döküm bordro icmal kapama kapatma kapanış bildirim tutanak takip
      föy föyü defter özet raporlama`,
    en: `report sheet log statement summary envelope settlement reconciliation declaration tracker register record
      liquidation`,
  },
  /** Things that forms ask for and that the books do not hold. */
  unrelated: {
    tr: `km kilometre litre plaka saat vd durum adres telefon tel iban banka sicil görev stopaj tevkifat iskonto
      indirim ötv öiv kkeg konaklama-vergisi limit planlanan tahmini müşteri şehir sayfa kuruş krş sahne sipariş çek
      yevmiye fotoğraf görsel dosya nereden-nereye sözleşme yönetmen yapımcı senarist vergi-daire avans-veren
      avans-ödeyen yayın revizyon rev yürürlük doğum muhasebeci kanal sezon marka bahşiş konuk misafir katılımcı
      karakter oyuncu ülke dahili işveren`,
    en: `mile mileage distance odometer hours time status address phone email bank position discount withholding
      planned estimated budgeted variance client customer city country page attached billable points count required
      yn scene po purchase-order cheque photo image link attachment contract director producer writer revision
      revised version effective birth accountant auditor reviewer cashier quarter season brand gratuity guest
      attendee character employer broadcaster sponsor entertained`,
  },
  /** Words that change nothing. */
  filler: {
    tr: `ve veya ile seri kaç olduğu ait ilgili yapılan yapıldığı edilen edilecek mahsup varsa içerdiği içindeki
      düzenleme düzenlenme tanzim hazırlama hazırlanma doldurma başvuru yıl genel hesaplanan indirilecek iş olan
      türk gg aa yyyy e hangi teslim bağlı doldurulma sunum bugün hazırlanış oluşturma oluşturulma yaptığı günlük
      haftalık aylık düzenlendiği edildiği ibraz gönderim bulunduğu verildi tüm`,
    en: `of the and or for to in by on at a this full your grand less overall actual incurred bought title covered
      submitted submission sales petty today todays year dd mm yy which direct immediate created filed made daily
      weekly monthly current sent be all as`,
  },

  meals: {
    tr: 'yemek yeme yiyecek içecek gıda iaşe ikram kahvaltı kumanya mutfak',
    en: 'meal food catering breakfast lunch dinner subsistence refreshment dining craft',
  },
  /** Meals among categories, and otherwise the merchant. */
  eatery: { tr: 'restoran lokanta kafe', en: 'restaurant cafe' },
  transport: { tr: 'ulaşım yol seyahat taşıma vasıta', en: 'transport transportation travel transit trip journey' },
  vehicle: {
    tr: 'yakıt akaryakıt benzin mazot araç otopark nakliye köprü otoyol',
    en: 'fuel gas petrol car auto vehicle parking toll',
  },
  fare: { tr: 'uçak otobüs bilet tren', en: 'airfare air flight rail train bus fare' },
  taxi: { tr: 'taksi', en: 'taxi cab cabs uber rideshare' },
  communication: {
    tr: 'iletişim haberleşme internet gsm posta kargo',
    en: 'communication comms telephone telecom mobile postage',
  },
  office: { tr: 'ofis kırtasiye büro fotokopi', en: 'office stationery supplies printing' },
  accommodation: { tr: 'konaklama otel', en: 'accommodation accom lodging hotel room' },
  venue: { tr: 'mekan kira plato lokasyon', en: 'venue location site studio' },
  art_equipment: { tr: 'sanat ekipman dekor aksesuar teknik hırdavat', en: 'art equipment prop dressing' },
  costume: { tr: 'kostüm giyim kıyafet', en: 'costume wardrobe clothing' },
  other: { tr: 'diğer muhtelif çeşitli sair öteki', en: 'other misc miscellaneous sundry sundries incidental' },
} satisfies Record<string, Record<Language, string>>;

export type Meaning = keyof typeof VOCABULARY;
