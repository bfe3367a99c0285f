import type { DefaultCategory } from '@set-defteri/domain/categories';
import { list } from './list';

/** What is printed on item rows. */
export const GOODS: Record<DefaultCategory, string[]> = {
  meals: list(`gıda, menü, kahvaltı, porsiyon, kuver, ekmek, poğaça, tost, sandviç, salata, pilav, makarna, tavuk,
    piliç, dana, kuzu, sucuk, peynir, zeytin, yumurta, yoğurt, süt, ayran, su, soda, gazoz, kola, cola, çay, latte,
    americano, espresso, meyve, sebze, domates, patates, biber, muz, elma, bisküvi, çikolata, gofret, kek, pasta,
    cips, şeker, açma, omlet, menemen, adana, urfa, şiş, kanat, hamburger, kıyma, köfte, sosis, salam, kaşar,
    tereyağ, mercimek, bulgur, pirinç, salça, soğan, limon, portakal, karpuz, üzüm, fındık, fıstık, çekirdek, kraker,
    sakız, limonata, şalgam, fanta, pepsi, ice tea, nescafe, cappuccino, mocha, sütlaç, meze, ülker, eti, sütaş,
    torku, erikli, lays, doritos, çaykur, lipton, pınar, içim, danone, tadım, red bull, sprite`),
  transport: list(`motorin, benzin, kurşunsuz, dizel, diesel, lpg, otogaz, yakıt, adblue, v-power, fuelsave, v/max,
    ultraforce, ecoforce, park ücreti, geçiş ücreti, hgs, ogs, gişe, yolcu, koltuk no, sefer, uçuş, ulaşım, transfer,
    motor yağı, cam suyu, yıkama, eurodiesel, po/gaz, autogas, oktan, pompa, utts, taşıt tanıma, araç sınıfı,
    otomobil, peron, park süresi, antifriz, lastik, silecek`),
  taxi: list(`yolculuk, mesafe, açılış ücreti, indi bindi, biniş, yolcu taşıma`),
  communication: list(`kontör, tl yükleme, sim kart, internet, tarife, öiv, posta, gönderi, telsiz`),
  office: list(
    `kağıt, kağıdı, a4, kalem, defter, dosya, klasör, zarf, zımba, toner, kartuş, çıktı, cilt, etiket,
    kaşe, silgi, ataş, bloknot, ajanda, post-it, marker, mürekkep, spiral, laminasyon`,
  ),
  accommodation: list(`oda, geceleme, room, accommodation`),
  venue: list(`kira bedeli, mekan, tahsis`),
  art_equipment: list(`vida, çivi, dübel, matkap, tutkal, yapıştırıcı, silikon, fırça, tiner, vernik, sprey, zımpara,
    bant, kablo, priz, ampul, led, pil, batarya, mdf, sunta, kontrplak, strafor, sünger, branda, halat, eldiven,
    çerçeve, tuval, lens, objektif, tripod, ışık, mikrofon, jeneratör, hafıza kartı, disk, inşaat malzemesi, somun,
    menteşe, kilit, tornavida, pense, çekiç, testere, maket, alçı, macun, astar, rulo, boru, hortum, zincir, kelepçe,
    çıta, ahşap, mukavva, akrilik, vazo, mum, duy, projektör, adaptör, hdmi, usb`),
  costume: list(`gömlek, pantolon, elbise, etek, ceket, mont, kaban, kazak, hırka, tişört, t-shirt, bluz, jean,
    çorap, kravat, şapka, eşarp, bot, terlik, düğme, fermuar, iplik, tadilat, ütü, tekstil, sweatshirt, eşofman,
    şort, tayt, yelek, palto, pijama, atlet, çamaşır, kemer, atkı, bere, şal, sandalet, çizme, sneaker, kolye, küpe,
    kurdele, dantel`),
  other: list(`sigara, tütün, reçete, muayene, deterjan, şampuan, temizlik, harç`),
};
