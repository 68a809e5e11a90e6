import { enumerateList, splitList, type Vocabulary } from './vocabulary';

export const de: Vocabulary = {
  exerciseWords: splitList(`
    Kniebeuge, Kniebeugen, Bankdrücken, Kreuzheben, Liegestütz, Liegestütze, Liegestützen, Klimmzug,
    Klimmzüge, Rudern, Latzug, Latziehen, Schulterdrücken, Seitheben, Frontheben, Wadenheben,
    Beinheben, Beinpresse, Beinstrecker, Beinbeuger, Ausfallschritt, Ausfallschritte, Fliegende,
    Butterfly, Überzüge, Hampelmann, Hampelmänner, Bergsteiger, Strecksprünge, Schrägbank, Drücken,
    Aufsteiger, Hackenschmidt, Adduktoren, Abduktoren, Abduktion, Adduktion, Bauchroller, Flachbank,
    Käfer, Rumpfrotation, Außenrotation, Umsetzen, Reißen, Klimmzuege
  `),
  exerciseSuffixes: splitList(`
    drücken, druecken, heben, ziehen, rudern, presse, strecker, strecken, beuger, beuge, beugen,
    stütze, stuetze, curl, curls, schritte, sprünge, brücke, kreisen, schwingen, schwünge, crunches,
    dips, klimmzüge
  `),
  holdWords: splitList('Unterarmstütz, Seitstütz, Planke, Wandsitz, Wandsitzen, halten, Hängen'),
  cardioWords: splitList(`
    Laufen, Laufband, Joggen, Radfahren, Fahrrad, Ergometer, Rudergerät, Crosstrainer,
    Seilspringen, Dehnen, Spaziergang
  `),
  equipmentWords: splitList(`
    Langhantel, Kurzhantel, Kurzhanteln, Hantel, Kabel, Kabelzug, Maschine, Gerät, Stange, Seil,
    LH, KH, SZ, sitzend, stehend, liegend, eng, breit, Griff
  `),
  muscleWords: splitList(`
    Brust, Rücken, Schulter, Schultern, Arme, Bizeps, Trizeps, Bauch, Waden, Gesäß, Rumpf, Nacken
  `),
  setWords: splitList('Satz, Sätze, Sätzen, Saetze, Arbeitssätze, Serien'),
  repWords: splitList('Wdh, Wh, Wdhl, Wiederholung, Wiederholungen, Schritte'),
  roundWords: splitList('Runde, Runden, Durchgang, Durchgänge, Durchgängen'),
  timesWords: splitList('mal'),
  frequencyWords: splitList('pro Woche, die Woche, Woche, wöchentlich, täglich'),
  secondWords: splitList('Sek, Sekunde, Sekunden'),
  minuteWords: splitList('Minute, Minuten'),
  kilogramWords: splitList('Kilogramm'),
  poundWords: splitList('Pfund'),
  distanceWords: splitList('Metern, Bahnen, Distanz, Strecke'),
  otherUnitWords: splitList('Uhr, Std, Stunde, Stunden, Tage, Wochen, Grad, Stück, täglich'),
  loadWords: splitList('Gewicht, Zusatzgewicht, Startgewicht, Arbeitsgewicht'),
  durationWords: splitList('Zeit, Dauer, halten'),
  restWords: splitList('Satzpause, Satzpausen, Pausen, Pausenzeit, Erholung, Ruhe, pausieren'),
  pauseWords: splitList('Pause'),
  effortWords: splitList('Stufe, Kadenz, Intensität, Wiederholungen in Reserve'),
  movementWords: splitList('Übung, Übungen, Uebung'),
  amrapWords: splitList(`
    maximal, Muskelversagen, bis Muskelversagen, bis zum Muskelversagen, bis zum Versagen,
    bis Versagen, so viele wie möglich, maximale, maximale Anzahl, so oft wie möglich,
    so lange wie möglich, Versagen
  `),
  bodyweightWords: splitList('Körpergewicht, Eigengewicht'),
  eachWords: splitList('je, pro, jede, jeder, jedem, jeweils'),
  sideWords: splitList('Seite, Bein, Arm, Richtung'),
  handWords: splitList('Hand, Hantel'),
  perSideWords: splitList('links/rechts, li/re, p. Seite'),
  setTypeWords: splitList(`
    Aufwärmsatz, Aufwärmsätze, Topsatz, Dropsatz, Reduktionssatz, Arbeitssätze
  `),
  lastWords: splitList('letzter, letzten, letzte'),
  allWords: splitList('alle, allen, alles, überall, immer'),
  betweenWords: splitList('zwischen, nach'),
  previousWords: splitList('oben, vorheriger'),
  remarkWords: splitList('schwer, leicht, locker, langsam, kontrolliert, Fokus, Volumen'),
  ofWords: splitList('à, mit, je, zu'),
  toWords: splitList('bis'),
  aboutWords: splitList('ca, ca., etwa, ungefähr'),
  withWords: splitList('mit, bei'),
  andWords: splitList('und'),
  orWords: splitList('oder'),
  leadInWords: splitList(`
    dann, danach, zuerst, erst, anschließend, zum Schluss, zum Abschluss, noch, heute, mach,
    beginne mit, starte mit
  `),
  supersetWords: splitList('Supersatz, Supersätze, Supersätzen, im Supersatz, Trisatz'),
  circuitWords: splitList('Zirkel, Zirkeltraining'),
  repeatWords: splitList('wiederholen, wiederhole'),
  intervalWords: splitList('Intervall, Intervalle, jede Minute'),
  dayWords: splitList('Tag, Trainingstag, Beintag'),
  sessionWords: splitList('Einheit, Trainingseinheit'),
  splitWords: splitList(`
    Beine, Oberkörper, Unterkörper, Ganzkörper, Ganzkörpertraining, Beintraining, GK
  `),
  sectionWords: splitList(`
    Aufwärmen, Erwärmung, Abwärmen, Hauptteil, Hauptübungen, Grundübungen, Zusatzübungen,
    Assistenz, Abschluss, Dehnen, Teil
  `),
  programWords: splitList('Woche, Trainingsplan, Programm, Zyklus, KW, Ruhetag, Wochen, Tagebuch'),
  noteWords: splitList(`
    Notiz, Notizen, Hinweis, Hinweise, Tipp, Tipps, Bemerkung, Anmerkung, Kommentar, Ausführung,
    Ernährung, wichtig, Abkürzungen, Legende, Regeln, Quellen, Prinzipien, Bestleistungen
  `),
  metadataWords: splitList('Volumen, Ziel, Fokus, Schlaf, Muskelgruppe'),
  dateWords: splitList('Datum'),
  weekdayWords: splitList('Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag, Sonntag'),
  weekdayCodeWords: splitList('Mo, Di, Mi, Do, Fr, Sa, So'),
  monthWords: splitList('Januar, Februar, März, Mai, Juni, Juli, Oktober, Dezember, Okt, Dez'),
  appWords: splitList('gesendet von'),
  proseWords: splitList(`
    dauert, ich, wir, dir, dich, dein, deine, ist, sind, war, hier, nicht, bitte, danke, hallo,
    moin, viel, Spaß, Erfolg, Grüße, LG, kannst, achte, achten, gut, sehr, aber, bis morgen, lassen,
    hat, habe, hatte, etwas, wird, kann, sollte, musst, ging, lief, liebe, lieber, Gruß, folgende,
    schön, bin, Alter, Größe, Anzeige, Werbung
  `),
  conditionWords: splitList(`
    wenn, falls, sobald, steigern, erhöhen, erhöhe, pro Woche, statt, z.B, zum Beispiel
  `),
  numberWords: {
    ...enumerateList('eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf'),
    eine: 1,
    fünfzehn: 15,
    ...enumerateList('zehn, zwanzig, dreißig, vierzig, fünfzig, sechzig', 10),
  },
  noRestWords: splitList('keine Pause, ohne Pause'),
  topicWords: splitList('Kraft, Ausdauer, Bauch, Rumpf, Mobilität, Hypertrophie'),
  clockWords: splitList('um'),
  nameWords: splitList('Titel, Bezeichnung'),
  unitWords: splitList('Einheit'),
  indexWords: splitList('Nr, Nummer'),
  totalWords: splitList('Gesamt, insgesamt'),
  everydayWords: splitList('Drücken, halten, Hängen, Butterfly, Käfer, Umsetzen'),
  machineWords: splitList('Latzug, Beinpresse, Beinstrecker, Beinbeuger, Schrägbank, Flachbank'),
  halfWords: splitList('einhalb'),
};
