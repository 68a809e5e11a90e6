import { enumerateList, splitList, type Vocabulary } from './vocabulary';

export const fr: Vocabulary = {
  exerciseWords: splitList(`
    développé, soulevé de terre, tirage, traction, pompe, fente, presse, élévation, écarté, relevé,
    abdos, barre au front, oiseau, pont, rowing barre, rowing haltère, soulevé, saut,
    montées de genoux, SDT, haussement, marche du fermier, montées sur banc, abducteurs, adducteurs,
    lombaires, arraché, roulette, enroulement, rowing buste penché
  `),
  holdWords: splitList('gainage, planche, chaise, suspension'),
  cardioWords: splitList(`
    course, marche, vélo, rameur, tapis, corde à sauter, elliptique, étirement, footing
  `),
  equipmentWords: splitList(`
    barre, haltère, poulie, élastique, corde, banc, assis, debout, couché, incliné, prise, lesté
  `),
  muscleWords: splitList(`
    pectoraux, pecs, dos, épaule, bras, fessier, cuisse, ischio, mollet, abdos, abdominaux
  `),
  setWords: splitList('série, séries'),
  repWords: splitList('répétition, répétitions, rép, réps'),
  roundWords: splitList('tour, tours'),
  timesWords: splitList('fois'),
  frequencyWords: splitList('par semaine, semaine, par jour'),
  secondWords: splitList('seconde, secondes'),
  minuteWords: splitList('mn, minute, minutes'),
  kilogramWords: splitList('kilogrammes'),
  poundWords: splitList('livres'),
  distanceWords: splitList('mètres, longueurs'),
  otherUnitWords: splitList('heure, heures, jours, semaines, degrés'),
  loadWords: splitList('charge, poids, lest'),
  durationWords: splitList('temps, durée'),
  restWords: splitList('repos, récup, récupération, temps de repos'),
  pauseWords: splitList('pause'),
  effortWords: splitList('niveau, intensité, répétitions en réserve'),
  movementWords: splitList('exercice, exercices, exo, exos, mouvement'),
  amrapWords: splitList(`
    échec, à l'échec, jusqu'à l'échec, au max, max de, maximum de, au maximum, autant que possible
  `),
  bodyweightWords: splitList('poids du corps, poids de corps, PDC'),
  eachWords: splitList('par, chaque, de chaque, pour chaque'),
  sideWords: splitList('côté, jambe, bras'),
  handWords: splitList('main, haltère'),
  perSideWords: splitList('gauche/droite, g/d'),
  setTypeWords: splitList('échauffement, dégressive'),
  lastWords: splitList('dernière, dernier'),
  allWords: splitList('tous, toutes, tout, partout'),
  betweenWords: splitList('entre, après'),
  previousWords: splitList('précédent'),
  remarkWords: splitList('facultatif, optionnel, lourd, léger, lent, contrôlé'),
  ofWords: splitList('de'),
  toWords: splitList('à'),
  aboutWords: splitList('environ, env.'),
  withWords: splitList('avec, à'),
  andWords: splitList('et'),
  orWords: splitList('ou'),
  leadInWords: splitList(`
    puis, ensuite, enfin, d'abord, pour finir, faire, fais, commence par, termine par, aujourd'hui,
    commencer par, terminer par, finir par
  `),
  supersetWords: splitList('supersérie, en superset, biset, enchaîné'),
  circuitWords: splitList('circuit'),
  repeatWords: splitList('répéter, répète, répétez, à répéter'),
  intervalWords: splitList('fractionné, intervalles, chaque minute'),
  dayWords: splitList('jour, journée'),
  sessionWords: splitList('séance, entraînement'),
  splitWords: splitList('jambes, haut du corps, bas du corps, corps entier, poussée'),
  sectionWords: splitList(`
    échauffement, retour au calme, corps de séance, accessoires, étirements, bloc, partie, finition
  `),
  programWords: splitList('semaine, programme, jour de repos, semaines'),
  noteWords: splitList(`
    remarque, remarques, conseil, conseils, consigne, consignes, commentaire, commentaires,
    variante, abréviations, légende, références, règles, principes
  `),
  metadataWords: splitList('objectif, fréquence, matériel'),
  dateWords: splitList('date'),
  weekdayWords: splitList(`
    lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, mer, jeu, ven
  `),
  weekdayCodeWords: splitList('mar, dim'),
  monthWords: splitList(`
    janvier, février, mars, avril, mai, juin, juillet, août, septembre, octobre, novembre,
    décembre, janv, févr, avr, juil
  `),
  appWords: splitList('envoyé de'),
  proseWords: splitList(`
    je, j', tu, vous, nous, ton, ta, votre, est, voici, voilà, salut, bonjour, coucou, merci, bon,
    bonne, bien, courage, pense, garde, très, mais, ça, demain, laisser, suis, était, peux, veux,
    faut, pense à, suivants, bises, trop, n'oublie, peut, pouvez, svp, âge, publicité
  `),
  conditionWords: splitList(`
    si, quand, dès que, augmente, augmenter, ajoute, ajouter, par semaine, par exemple
  `),
  numberWords: {
    ...enumerateList('un, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze'),
    une: 1,
    quinze: 15,
    ...enumerateList('dix, vingt, trente, quarante, cinquante, soixante', 10),
  },
  noRestWords: splitList('sans repos, pas de repos, sans pause'),
  topicWords: splitList('force, mobilité, renforcement'),
  clockWords: splitList('à'),
  nameWords: splitList('nom'),
  unitWords: splitList('unité'),
  indexWords: splitList('numéro, ordre'),
  totalWords: splitList('total'),
  everydayWords: splitList(`
    presse, pont, tirage, tirages, relevé, chaise, chaises, planche, planches, roulette, pompe,
    suspension
  `),
  machineWords: splitList('presse, tirage'),
  halfWords: splitList('et demie'),
};
