import { enumerateList, splitList, type Vocabulary } from './vocabulary';

export const pl: Vocabulary = {
  exerciseWords: splitList(`
    przysiad, przysiady, przysiadów, wyciskanie, martwy ciąg, wiosłowanie, podciąganie,
    podciągnięcia, podciągnięć, pompki, pompek, wykroki, wykroków, zakroki, uginanie, prostowanie,
    unoszenie, wznosy, ściąganie, przyciąganie, rozpiętki, wspięcia, brzuszki, brzuszków, spięcia,
    wypychanie, suwnica, dipy, szrugsy, mostek, pajacyki, pajacyków, odwodzenie, przywodzenie,
    allahy, spacer farmera, wyskoki, dzień dobry, wiosło, wyciskania, podciągania, wiosłowania,
    uginania, wykrok, wypady, francuskie, żołnierskie, przenoszenie, wejścia, skłony, skręty,
    rwanie, zarzut, podrzut, nożyce, wymachy, krążenia, wyprosty, modlitewnik, hiperekstensje
  `),
  holdWords: splitList('deska, deski, podpór, zwis, krzesełko'),
  cardioWords: splitList(`
    bieg, bieganie, bieżnia, marsz, spacer, rower, rowerek, orbitrek, wioślarz, skakanka,
    rozciąganie
  `),
  equipmentWords: splitList(`
    sztanga, sztangi, hantle, hantli, hantlami, hantlem, wyciąg, wyciągu, maszyna, maszynie,
    drążek, drążku, drążka, guma, ławce, siedząc, stojąc, leżąc
  `),
  muscleWords: splitList(`
    klatka, klata, piersiowa, plecy, barki, ramiona, ręce, brzuch, pośladki, łydki, uda
  `),
  setWords: splitList('seria, serie, serii, seriami, serię'),
  repWords: splitList('powtórzenie, powtórzenia, powtórzeń, powt, pow, kroków'),
  roundWords: splitList(`
    runda, rundy, rund, rundami, rundzie, obwody, obwodów, obwodami, obwodzie
  `),
  timesWords: splitList('razy'),
  frequencyWords: splitList('w tygodniu, tygodniowo, tydzień, dziennie'),
  secondWords: splitList('sek, sekunda, sekundy, sekund'),
  minuteWords: splitList('minuta, minuty, minut, minutę'),
  kilogramWords: splitList('kilogramów'),
  poundWords: splitList('funtów'),
  distanceWords: splitList('metrów, metry, dystans'),
  otherUnitWords: splitList(`
    godz, godziny, godzin, dni, tygodnie, tygodni, stopni, szt, dziennie
  `),
  loadWords: splitList('ciężar, obciążenie, waga'),
  durationWords: splitList('czas'),
  restWords: splitList('przerwa, przerwy, przerwę, odpoczynek, odpoczynku, odpocznij'),
  pauseWords: splitList('pauza'),
  effortWords: splitList('poziom, strefa, intensywność, powtórzenia w zapasie'),
  movementWords: splitList('ćwiczenie, ćwiczenia, ćwiczeń, ćwiczeniami, ćwiczeniu'),
  amrapWords: splitList(`
    maks, maksimum, do upadku, do upadku mięśniowego, do załamania, do oporu, do odmowy, na maksa,
    maksymalnie, maksymalna liczba, maksymalna ilość, max ilość, ile dasz radę
  `),
  bodyweightWords: splitList('masa ciała, ciężar ciała, masa własna'),
  eachWords: splitList('na, na każdą, każda, każdej, każdym, każde'),
  sideWords: splitList('stronę, str, nogę, noga, rękę, ramię, strona'),
  handWords: splitList('hantel, dłoń'),
  perSideWords: splitList('l/p, lewa/prawa, po każdej stronie'),
  setTypeWords: splitList('rozgrzewkowa, rozgrzewkowe, robocze'),
  lastWords: splitList('ostatnia, ostatniej'),
  allWords: splitList('wszystkie, wszystkimi, wszystko, wszędzie'),
  betweenWords: splitList('między, pomiędzy, po każdym, po każdej'),
  previousWords: splitList('poprzednim'),
  remarkWords: splitList('opcjonalnie, ciężko, lekko, wolno, powoli'),
  ofWords: splitList('po'),
  toWords: splitList('do'),
  aboutWords: splitList('około, ok.'),
  withWords: splitList('z, ze'),
  andWords: splitList('i, oraz'),
  orWords: splitList('lub, albo'),
  leadInWords: splitList(`
    potem, następnie, najpierw, na koniec, zrób, wykonaj, dziś, dzisiaj, zacznij od, zakończ
  `),
  supersetWords: splitList('superseria, superserii, w superserii, seria łączona'),
  circuitWords: splitList('obwód, obwodowy'),
  repeatWords: splitList('powtórz, powtórzyć'),
  intervalWords: splitList('interwał, interwały, co minutę'),
  dayWords: splitList('dzień'),
  sessionWords: splitList('trening, sesja'),
  splitWords: splitList('nogi, góra, dół, całe ciało, FBW'),
  sectionWords: splitList(`
    rozgrzewka, schłodzenie, rozciąganie, część, główna, główne, akcesoria, dodatkowe, blok
  `),
  programWords: splitList('tydzień, rozpiska, cykl, dzień wolny, tygodnie, dziennik'),
  noteWords: splitList(`
    uwaga, uwagi, notatka, notatki, wskazówki, komentarz, progresja, technika, skróty, zasady,
    dieta, rekordy
  `),
  metadataWords: splitList('cel, objętość, sprzęt'),
  dateWords: splitList('data'),
  weekdayWords: splitList(`
    poniedziałek, wtorek, środa, czwartek, piątek, sobota, niedziela, pon, śr, czw, sob
  `),
  weekdayCodeWords: splitList('pn, wt, pt, sb, nd, niedz'),
  monthWords: splitList(`
    stycznia, lutego, marca, kwietnia, maja, czerwca, lipca, sierpnia, września, października,
    listopada, grudnia, sty, lut, kwi, maj, cze, lip, sie, wrz, paź, lis, gru
  `),
  appWords: splitList('wysłane z'),
  proseWords: splitList(`
    trwa, hej, siema, dzięki, oto, twój, jest, nie, bardzo, ale, pamiętaj, możesz, daj, powodzenia,
    jutro, było, czuję, trochę, trzeba, musisz, pozdrawiam, dobrze, można, warto, należy, proszę,
    mam, wiek, wzrost, staż, reklama
  `),
  conditionWords: splitList(`
    jeśli, jeżeli, gdy, kiedy, zwiększ, dodaj, dołóż, w tygodniu, np, na przykład
  `),
  numberWords: {
    ...enumerateList(
      'jeden, dwa, trzy, cztery, pięć, sześć, siedem, osiem, dziewięć, dziesięć, jedenaście, dwanaście',
    ),
    jedna: 1,
    dwie: 2,
    piętnaście: 15,
    ...enumerateList(
      'dziesięć, dwadzieścia, trzydzieści, czterdzieści, pięćdziesiąt, sześćdziesiąt',
      10,
    ),
  },
  noRestWords: splitList('bez przerwy'),
  topicWords: splitList('siła, brzuch, mobilność, kondycja'),
  clockWords: splitList('o, r'),
  nameWords: splitList('nazwa'),
  unitWords: splitList('jednostka'),
  indexWords: splitList('numer, lp'),
  totalWords: splitList('razem, suma, łącznie'),
  everydayWords: splitList('deski, mostek, dzień dobry, francuskie, nożyce, wejścia, wypady'),
  machineWords: splitList('suwnica, modlitewnik'),
  halfWords: splitList('i pół'),
};
