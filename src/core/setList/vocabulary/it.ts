import { enumerateList, splitList, type Vocabulary } from './vocabulary';

export const it: Vocabulary = {
  exerciseWords: splitList(`
    panca, stacco, stacchi, rematore, trazioni, piegamenti, flessioni, affondi, pressa, spinte,
    distensioni, alzate, croci, lento avanti, lat machine, pulley, addominali, ponte, estensioni,
    scrollate, tirate, slanci, aperture, accosciata, salti, iperestensioni, affondo, alzata,
    trazione, abduzioni, adduzioni, abduttori, adduttori, pectoral machine, sollevamento,
    sollevamenti, torsioni, rotazioni, girata, strappo, tirata al mento, salite, lento dietro
  `),
  holdWords: splitList('tenuta, isometria, sedia'),
  cardioWords: splitList(`
    corsa, camminata, cyclette, tapis roulant, vogatore, ellittica, allungamento
  `),
  equipmentWords: splitList(`
    bilanciere, manubrio, manubri, cavo, cavi, macchina, elastico, sbarra, parallele, seduto,
    inclinata, piana, presa
  `),
  muscleWords: splitList(`
    petto, pettorali, dorso, dorsali, schiena, spalle, braccia, bicipiti, tricipiti, glutei,
    polpacci, addome, femorali, quadricipiti
  `),
  setWords: splitList('serie'),
  repWords: splitList('ripetizione, ripetizioni, rip, ripet, passi'),
  roundWords: splitList('giro, giri'),
  timesWords: splitList('volte'),
  frequencyWords: splitList('a settimana, alla settimana, settimana, al giorno'),
  secondWords: splitList('secondo, secondi'),
  minuteWords: splitList('minuto, minuti'),
  kilogramWords: splitList('chili'),
  poundWords: splitList('libbre'),
  distanceWords: splitList('metri, distanza'),
  otherUnitWords: splitList('ora, ore, giorni, settimane, gradi, grammi'),
  loadWords: splitList('carico, peso, zavorra'),
  durationWords: splitList('durata'),
  restWords: splitList('recupero, recuperi, rec, riposo, recupera'),
  pauseWords: splitList('pausa'),
  effortWords: splitList('livello, zona, buffer, intensità, ripetizioni di margine'),
  movementWords: splitList('esercizio, esercizi'),
  amrapWords: splitList(`
    cedimento, a cedimento, al cedimento, fino a cedimento, a esaurimento, ad esaurimento, massimo,
    massime, massimo numero di, al massimo, fino al cedimento, esaurimento
  `),
  bodyweightWords: splitList('corpo libero, a corpo libero'),
  eachWords: splitList('per, ogni, per ogni, ciascun, ciascuna'),
  sideWords: splitList('lato, gamba, braccio, parte'),
  handWords: splitList('mano, manubrio'),
  perSideWords: splitList('dx/sx, a gamba, a lato, a braccio'),
  setTypeWords: splitList('riscaldamento, avvicinamento, stripping'),
  lastWords: splitList('ultima, ultimo'),
  allWords: splitList('tutti, tutte, tutto, sempre'),
  betweenWords: splitList('tra, fra, dopo, a fine'),
  previousWords: splitList('precedente'),
  remarkWords: splitList('facoltativo, opzionale, pesante, leggero, controllato'),
  ofWords: splitList('da, di, per'),
  toWords: splitList('a'),
  aboutWords: splitList('circa'),
  withWords: splitList('con'),
  andWords: splitList('e'),
  orWords: splitList('o, oppure'),
  leadInWords: splitList(`
    poi, quindi, infine, prima, per finire, fai, esegui, inizia con, chiudi con, oggi,
    iniziare con, chiudere con, finire con
  `),
  supersetWords: splitList('superserie, super serie, in superserie, in superset'),
  circuitWords: splitList('circuito'),
  repeatWords: splitList('ripetere, ripeti, da ripetere'),
  intervalWords: splitList('intervalli, ogni minuto'),
  dayWords: splitList('giorno, giornata'),
  sessionWords: splitList('allenamento, seduta, sessione, scheda'),
  splitWords: splitList('spinta, tirata, gambe, parte alta, parte bassa'),
  sectionWords: splitList(`
    riscaldamento, defaticamento, principale, complementari, accessori, fondamentali, blocco
  `),
  programWords: splitList('settimana, programma, giorno di riposo, settimane'),
  noteWords: splitList(`
    nota, note, consiglio, consigli, progressione, esecuzione, suggerimenti, abbreviazioni, legenda,
    regole, alimentazione, massimali
  `),
  metadataWords: splitList('obiettivo, frequenza, attrezzatura'),
  dateWords: splitList('data'),
  weekdayWords: splitList('lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica, gio'),
  weekdayCodeWords: splitList('mar, sab'),
  monthWords: splitList(`
    gennaio, febbraio, marzo, aprile, maggio, giugno, luglio, agosto, settembre, ottobre, novembre,
    dicembre, gen, mag, giu, lug, ott
  `),
  appWords: splitList('inviato da'),
  proseWords: splitList(`
    ciao, grazie, ecco, ti, tuo, tua, che, non, sono, molto, buon, bene, ricorda, mantieni, puoi,
    fammi, raccomando, domani, ho, hai, devi, vuoi, seguenti, saluti, troppo, bravo, può, deve,
    per favore, età, pagina, pubblicità
  `),
  conditionWords: splitList(`
    se, quando, aumenta, aumentare, aggiungi, a settimana, ad esempio, per esempio
  `),
  numberWords: {
    ...enumerateList(
      'uno, due, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici',
    ),
    quindici: 15,
    ...enumerateList('dieci, venti, trenta, quaranta, cinquanta, sessanta', 10),
  },
  noRestWords: splitList('senza recupero, senza pausa, no rec'),
  topicWords: splitList('forza, mobilità, addome, ipertrofia'),
  clockWords: splitList('alle, alle ore'),
  nameWords: splitList('nome'),
  unitWords: splitList('unità'),
  indexWords: splitList('numero, ordine'),
  totalWords: splitList('totale'),
  everydayWords: splitList('ponte, sedia, panca, pressa, tenuta, aperture, salite'),
  machineWords: splitList('panca, pressa, lat machine, pectoral machine, pulley'),
  halfWords: splitList('e mezzo'),
};
