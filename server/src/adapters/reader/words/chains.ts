import type { DefaultCategory } from '@set-defteri/domain/categories';
import { list } from './list';

/** Turkey's common chains, spelled as they spell themselves, under what a crew mostly buys there. */
export const CHAINS: Record<DefaultCategory, string[]> = {
  meals: list(`Migros, Macrocenter, BİM, A101, ŞOK, CarrefourSA, File Market, Hakmar, Onur Market, Happy Center,
    Bizim Toptan, Metro Grosmarket, Tarım Kredi, Mopaş, Özdilek, Seç Market, Ekomini, Getir, Yemeksepeti, Starbucks,
    Kahve Dünyası, Espressolab, Caffè Nero, Gloria Jean's, Caribou, Tchibo, Mado, Özsüt, Simit Sarayı, McDonald's,
    Burger King, Popeyes, KFC, Arby's, Sbarro, Subway, Domino's, Pizza Hut, Little Caesars, Köfteci Yusuf,
    Tavuk Dünyası, Baydöner, HD İskender, Usta Dönerci, Komagene, Oses, BigChefs, Happy Moon's, Midpoint, Günaydın,
    Güllüoğlu, Hafız Mustafa, Sütiş, Beltur`),
  transport:
    list(`Shell, Opet, Petrol Ofisi, BP, TotalEnergies, Aytemiz, Lukoil, Alpet, Sunpet, Kadoil, Türkiye Petrolleri,
    Aygaz, İspark, İzelman, İstanbulkart, Belbim, İETT, Marmaray, İDO, BUDO, Gestaş, Turyol, Şehir Hatları, Havaist,
    Havaş, TCDD, Türk Hava Yolları, Pegasus, AJet, SunExpress, Kamil Koç, Metro Turizm, Pamukkale Turizm, Obilet,
    Avrasya Tüneli, Avis, Enterprise, Europcar, Sixt, Garenta, Otokoç`),
  taxi: list(`BiTaksi, iTaksi, Uber`),
  communication:
    list(`Turkcell, Vodafone, Türk Telekom, TT Mobil, TTNET, Superonline, TurkNet, Türksat, PTT, Yurtiçi Kargo,
    Aras Kargo, MNG Kargo, Sürat Kargo, UPS, DHL`),
  office: list(`D&R, Nezih, Ofix, Avansas, Office 1, Remzi Kitabevi`),
  accommodation: list(`Hilton, Sheraton, Marriott, Radisson, Ramada, Wyndham, Holiday Inn, Novotel, Ibis, Mercure,
    Dedeman, Anemon, Rixos, Airbnb`),
  venue: list(`Beykoz Kundura, Milli Saraylar`),
  art_equipment: list(`Koçtaş, Bauhaus, Tekzen, IKEA, Mr. DIY, Teknosa, MediaMarkt, Vatan Bilgisayar, Paşabahçe,
    English Home, Madame Coco, Karaca, Evidea, Toyzz Shop, Filli Boya`),
  costume:
    list(`LC Waikiki, LCW, DeFacto, Koton, Mavi Giyim, Zara, H&M, Hennes, Bershka, Pull&Bear, Stradivarius, Mango,
    Boyner, Beymen, Vakko, İpekyol, Colin's, LTB, Kiğılı, Altınyıldız, Sarar, Penti, Suwen, FLO, Deichmann, Decathlon,
    Adidas, Nike, Mudo, Dry Center`),
  other: list(`Gratis, Watsons, Rossmann`),
};
