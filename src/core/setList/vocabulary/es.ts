import { enumerateList, splitList, type Vocabulary } from './vocabulary';

export const es: Vocabulary = {
  exerciseWords: splitList(`
    sentadilla, banca, peso muerto, remo, dominada, flexiones, lagartijas, fondos, zancada,
    estocada, desplante, prensa, jalón, jalones, elevación, elevaciones, extensión, extensiones,
    apertura, cruce, encogimiento, abdominales, puente, patada, empuje de cadera, pájaro, militar,
    búlgara, hiperextensiones, aductores, abductores, rueda abdominal, salto, escaladores, vuelos,
    buenos días, aducción, abducción, subidas al cajón, sentadilla búlgara, copa, rompecráneos,
    contractora, paseo del granjero, giros rusos, rotación, rotaciones, flexión, cargada, arrancada,
    lumbares, tijeras, cristos
  `),
  holdWords: splitList('plancha, isométrico, isométrica, colgado'),
  cardioWords: splitList(`
    correr, carrera, caminar, caminata, trote, cinta, bici, bicicleta, elíptica, comba,
    estiramiento
  `),
  equipmentWords: splitList(`
    barra, mancuerna, polea, máquina, banda, cuerda, multipower, banco, sentado, tumbado,
    inclinado, agarre
  `),
  muscleWords: splitList(`
    pecho, espalda, hombro, brazo, glúteo, cuádriceps, femoral, isquios, gemelo, pantorrilla,
    abdomen
  `),
  setWords: splitList('serie, series'),
  repWords: splitList('repetición, repeticiones, repes, pasos'),
  roundWords: splitList('ronda, rondas, vuelta, vueltas'),
  timesWords: splitList('veces'),
  frequencyWords: splitList('por semana, a la semana, semana, al día'),
  secondWords: splitList('seg, segs, segundo, segundos'),
  minuteWords: splitList('minuto, minutos'),
  kilogramWords: splitList('kilogramos'),
  poundWords: splitList('libras'),
  distanceWords: splitList('metros, distancia'),
  otherUnitWords: splitList('hora, horas, días, semanas, grados, gramos'),
  loadWords: splitList('peso, carga, lastre, pesos'),
  durationWords: splitList('tiempo, duración'),
  restWords: splitList('descanso, descansos, descansa, descansar, desc, recuperación'),
  pauseWords: splitList('pausa'),
  effortWords: splitList('nivel, zona, intensidad, repeticiones en reserva'),
  movementWords: splitList('ejercicio, ejercicios'),
  amrapWords: splitList(`
    fallo, al fallo, hasta el fallo, máximo, máximas, al máximo, máximo de, máximo número de,
    las que puedas, todas las que puedas, al fallo muscular
  `),
  bodyweightWords: splitList('peso corporal, sin peso'),
  eachWords: splitList('por, cada, por cada, en cada, de cada, a cada, con cada, c/, c/u'),
  sideWords: splitList('lado, pierna, brazo'),
  handWords: splitList('mano, mancuerna'),
  perSideWords: splitList('c/l'),
  setTypeWords: splitList('aproximación, calentamiento, descendente, efectivas'),
  lastWords: splitList('última, último'),
  allWords: splitList('todos, todas, todo'),
  betweenWords: splitList('entre, tras, después de'),
  previousWords: splitList('anterior'),
  remarkWords: splitList('opcional, pesado, ligero, suave, lento, controlado'),
  ofWords: splitList('de, por'),
  toWords: splitList('a'),
  aboutWords: splitList('aprox, aprox., aproximadamente, unos, unas'),
  withWords: splitList('con, a'),
  andWords: splitList('y'),
  orWords: splitList('o'),
  leadInWords: splitList(`
    luego, después, primero, haz, hacer, realiza, empieza con, termina con, para terminar, hoy,
    toca, empezar con, terminar con, acabar con, finalizar con
  `),
  supersetWords: splitList('superserie, superseries, en superserie, biserie, triserie'),
  circuitWords: splitList('circuito'),
  repeatWords: splitList('repetir, repite'),
  intervalWords: splitList('intervalo, intervalos, cada minuto'),
  dayWords: splitList('día'),
  sessionWords: splitList('entrenamiento, entreno, sesión'),
  splitWords: splitList(`
    empuje, tirón, tracción, pierna, piernas, torso, tren superior, tren inferior, cuerpo completo
  `),
  sectionWords: splitList(`
    calentamiento, enfriamiento, vuelta a la calma, principal, accesorios, estiramientos, bloque,
    parte, entrada en calor, aproximación
  `),
  programWords: splitList('semana, rutina, programa, fase, día de descanso, semanas, diario'),
  noteWords: splitList(`
    nota, notas, consejo, consejos, observaciones, comentarios, progresión, alternativa,
    recomendaciones, técnica, reglas, indicaciones, abreviaturas, leyenda, referencias, nutrición,
    principios, marcas personales
  `),
  metadataWords: splitList('objetivo, frecuencia, músculo, material'),
  dateWords: splitList('fecha'),
  weekdayWords: splitList(`
    lunes, martes, miércoles, jueves, viernes, sábado, domingo, lun, mié, jue, vie, sáb, dom
  `),
  weekdayCodeWords: splitList('lu, mar, ju, vi'),
  monthWords: splitList(`
    enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre, noviembre,
    diciembre, ene, abr, dic
  `),
  appWords: splitList('enviado desde'),
  proseWords: splitList(`
    hola, gracias, tu, te, que, aquí, está, muy, pero, puedes, tienes, recuerda, mantén, ánimo,
    vamos, vale, nos, suerte, buenas, buenos, estoy, fue, hay, tengo, debes, quieres, siguiente,
    siguientes, saludos, bastante, puede, por favor, edad, estatura, página, publicidad
  `),
  conditionWords: splitList(`
    si, cuando, aumenta, sube, añade, por semana, a la semana, por ejemplo
  `),
  numberWords: {
    ...enumerateList('uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce'),
    una: 1,
    quince: 15,
    ...enumerateList('diez, veinte, treinta, cuarenta, cincuenta, sesenta', 10),
  },
  noRestWords: splitList('sin descanso, sin pausa'),
  topicWords: splitList('fuerza, movilidad, abdomen, hipertrofia'),
  clockWords: splitList('a las, de'),
  nameWords: splitList('nombre'),
  unitWords: splitList('unidad'),
  indexWords: splitList('número, orden, tipo'),
  totalWords: splitList('total'),
  everydayWords: splitList(`
    banca, prensa, puente, fondos, salto, cruce, apertura, militar, buenos días, copa, tijeras,
    rotación
  `),
  machineWords: splitList('banca, prensa, remo, jalón, contractora'),
  halfWords: splitList('y medio'),
};
