import type { DefaultCategory } from '@set-defteri/domain/categories';
import { list } from './list';

/** Words that say what a business does, in its name or as the one item that its till prints. */
export const TRADES: Record<DefaultCategory, string[]> = {
  meals: list(`restoran, restaurant, lokanta, lokantası, kafe, cafe, kafeterya, coffee, kahve, kahvesi, büfe, kantin,
    kebap, kebab, kebapçı, döner, dönerci, dürüm, köfte, köfteci, köftecisi, pide, pideci, lahmacun, pizza, burger,
    iskender, ocakbaşı, sofrası, mutfağı, meyhane, bistro, balık, kokoreç, tantuni, çorba, mantı, ciğer, börek,
    börekçisi, simit, fırın, fırını, pastane, pastanesi, unlu, baklava, tatlı, dondurma, şekerleme, kuruyemiş, kasap,
    manav, şarküteri, bakkal, market, marketleri, süpermarket, hipermarket, gross, catering, yemek, yiyecek, içecek,
    meşrubat, tekel, restorant, restoranı, sofra, mutfak, kitchen, steakhouse, ızgara, mangal, et lokantası,
    çiğköfte, çiğ köfte, kumpir, gözleme, midye, pilav, pilavcı, tostçu, çorbacı, işkembe, ciğerci, balıkçı, künefe,
    muhallebi, tatlıcı, lokum, waffle, patisserie, bakery, brasserie, sushi, çay bahçesi, çay evi, çay ocağı,
    kıraathane, büfesi, kasabı, bakkaliye, mandıra, aktar, yemekçilik, yemekleri`),
  transport: list(`akaryakıt, otopark, otoparkı, parking, vale, otoyol, köprü, tüneli, otogar, otobüs, seyahat,
    feribot, havayolları, nakliyat, nakliye, taşımacılık, lojistik, rentacar, oto kiralama, araç kiralama,
    oto yıkama, oto lastik, istasyonu, otoyolu, otopark işletmesi, petrolcülük, petrol ürünleri, benzinlik, ulaşım,
    dolmuş, minibüs, vapur, rent a car, oto servis, oto tamir, oto kurtarma`),
  taxi: list(`taksi, taxi, taksimetre, taksicilik, taksici`),
  communication: list(`iletişim, telekom, telekomünikasyon, kargo, kurye`),
  office: list(`kırtasiye, fotokopi, ozalit, copy, matbaa, baskı, kitabevi, kitap, ofis, büro, kırtasiyecilik,
    matbaacılık, kitapçı, yayıncılık, kopyalama`),
  accommodation: list(`otel, oteli, hotel, otelcilik, motel, hostel, pansiyon, apart, suites, resort, konukevi,
    misafirhane, öğretmenevi, konaklama, hotels, otelleri, pansiyonu, rezidans, tatil köyü, bungalov`),
  venue: list(`plato, platosu, stüdyo, stüdyosu, mekan kirası, mekan kiralama, mekan kullanım, salon kirası,
    yer kirası, çekim izni, çekim ücreti, çekim bedeli, işgaliye, lokasyon, mekan bedeli, mekan ücreti,
    salon kiralama, yer tahsis`),
  art_equipment: list(`hırdavat, nalbur, nalburiye, yapı market, yapı malzemeleri, boya, kereste, marangoz, mobilya,
    elektrik, elektronik, aydınlatma, kamera, fotoğrafçılık, ekipman, dekor, dekorasyon, antika, züccaciye, çiçek,
    çiçekçilik, oyuncak, hobi, plastik, ambalaj, halı, perde, bilgisayar, hırdavatçılık, cıvata, tesisat, camcı,
    döşeme, mefruşat, orman ürünleri, el aletleri, sanat malzemeleri, fotoğraf, müzik, reklam, tabela, hediyelik,
    çiçekçi, sahaf, anahtar, çilingir, avize`),
  costume: list(`giyim, konfeksiyon, butik, moda, kostüm, terzi, tuhafiye, manifatura, kumaş, ayakkabı, kundura,
    çanta, bijuteri, peruk, kuru temizleme, çamaşırhane, kumaşçılık, ayakkabıcılık, triko, gelinlik, abiye, aksesuar,
    lostra`),
  other: list(`eczane, eczanesi, ilaç, medikal, hastane, hastanesi, noter, noterliği, kuaför, berber, kozmetik,
    parfümeri, sigorta, veteriner, optik, müze, sinema, ecza, klinik, poliklinik, tıp merkezi, müzesi, kuyumculuk,
    petshop`),
};

/** Words of legal names, which mislead: a PETROL company may sell a sandwich. They count only when nothing else does. */
export const SECTORS: Partial<Record<DefaultCategory, string[]>> = {
  meals: list(`gıda`),
  transport: list(`petrol, otomotiv, oto, plaka`),
  art_equipment: list(`yapı, teknik, metal`),
  costume: list(`tekstil, mağazacılık, deri`),
};

/** The tail of a legal name, which nobody says aloud. */
export const LEGAL_WORDS =
  list(`sanayi, sanayii, san, ticaret, tic, limited, ltd, şirketi, şti, anonim, aş, inşaat, inş,
  turz, tur, turizm, pazarlama, paz, ithalat, ith, ihracat, ihr, taahhüt, taah, imalat, iml, hizmetleri, hiz, hizm, nak,
  gıd, hay, otom, teks, ürn, işletmeciliği, işletmeleri, işlt, işl, danışmanlık, organizasyon, org`);
