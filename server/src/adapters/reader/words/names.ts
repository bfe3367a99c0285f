import { list } from './list';

/** Words, first names and surnames that shops are often called by. They settle a doubtful letter and restore accents. */
export const NAME_WORDS =
  list(`abdullah, adem, ahmet, akdeniz, akın, aksoy, aktaş, ali, altın, anadolu, ankara, antalya,
  arslan, aslan, ata, ateş, avcı, aydın, ayşe, ağa, bahar, bahçe, bahçeli, barış, bayram, başak, başkent, bekir, bereket,
  beyaz, beyoğlu, beşiktaş, birlik, bizim, boğaziçi, bozkurt, bulut, burak, bursa, bülent, büyük, cafer, cengiz, ceylan,
  cihan, coşkun, çakır, çalışkan, çamlıca, çankaya, çarşı, çağdaş, çağlar, çelik, çetin, çiftlik, çiğ, çınar, değirmen,
  demir, deniz, dilek, dinlenme, dostlar, doğa, doğan, doğu, doğuş, duran, durağı, dursun, dünyası, ekin, elif, emine,
  emre, erdem, erdoğan, eren, erkan, erol, ersoy, ertuğrul, evi, fatih, fatma, fırat, gençler, gökhan, gözde, gül, güler,
  gümüş, gündüz, güner, güneş, güney, güngör, gürsoy, güven, güzel, hacı, hakan, halil, hasan, hatice, hilal, hisar,
  huzur, hüseyin, ışık, ibrahim, inci, ipek, ismail, istanbul, izmir, kadir, kadıköy, kaplan, kaptan, kara, karadeniz,
  karaköy, kardeşler, kartal, kaya, kemal, keskin, kılıç, konak, korkmaz, koç, koçak, köse, köy, köşe, köşk, kurt, kuzey,
  küçük, lezzet, mahmut, mamulleri, mangal, marmara, mehmet, merkez, merkezi, metin, meydan, meşhur, murat, musa, mustafa,
  mutlu, oğuz, orhan, osman, ömer, öncü, önder, öz, özcan, özdemir, özel, özen, özer, özgür, özkan, özlem, öztürk, paşa,
  pazarı, pınar, polat, ramazan, recep, rüzgar, salih, salonu, saray, sarayı, sarı, sağlam, selçuk, serkan, sinan, sultan,
  süleyman, şahin, şehir, şen, şener, şimşek, şirin, şişli, şubesi, şükrü, tadım, taksim, tarihi, taş, tekin, tesisleri,
  tunç, turan, türk, usta, uysal, uzun, uçar, uğur, ümit, ünal, ünlü, ürünleri, üsküdar, yalçın, yavuz, yaşar, yeni,
  yeşil, yiğit, yunus, yusuf, yücel, yüksel, yıldırım, yıldız, yılmaz, zafer, zeynep, zirve`);
