import { enumerateList, splitList, type Vocabulary } from './vocabulary';

export const en: Vocabulary = {
  exerciseWords: splitList(`
    squat, bench, press, deadlift, dead lift, row, curl, lunge, dip, raise, extension, fly, flye,
    flies, shrug, crunch, crunches, presses, pulldown, pull down, pushdown, push down, pressdown,
    pullover, pull up, pullup, chin, chin up, chinup, push up, pushup, press up, sit up, situp,
    step up, stepup, step down, muscle up, v up, get up, face pull, facepull, rack pull, high pull,
    pull apart, pull through, lat pull, thrust, thruster, bridge, kickback, kick, swing, clean,
    jerk, snatch, snatches, carry, carries, farmer, burpee, jump, jumping jack, climber, twist,
    rollout, ab wheel, woodchop, woodchopper, chop, crossover, skullcrusher, crusher, good morning,
    hyperextension, abduction, adduction, abductor, adductor, pec deck, dead bug, deadbug, bird dog,
    superman, pallof, nordic, pistol, sled, slam, wall ball, battle rope, toes to bar, rotation,
    circle, clamshell, cat cow, inchworm, hydrant, frog pump, shoulder tap, high knees, laterals,
    dislocate, hinge, lever, dragon flag, windmill, halo, deads, ohp, rdl, sldl, ghr, bss, dl, cgbp,
    hspu, split squat, hyper, skater, slide, opener, tap, pull over, leg lift, block pull, throw,
    flexion, 21s, 90/90, figure 8, figure 4, bear crawl, backsquat, benchpress, legpress, legcurl,
    hipthrust, latpulldown, pullthrough, lat pulldown, roll out, scaption, pike, flutter, scissors,
    jackknife, hop, pogo, bound, sled push, prowler, monster walk, band walk, wall walk, rope climb,
    walkout, arm circle, toe touch, toe touches, heel touches, knee tuck, side bend, leg lower,
    stir the pot, skin the cat, wall angel, y t w, ytw, ghd, t2b, ttb, hlr, ohs, tgu, tibialis,
    wrist roller
  `),
  holdWords: splitList(`
    plank, hold, hang, wall sit, l sit, hollow, handstand, stretch, stretches, stance, pose,
    isometric, vacuum, wallsit, deadhang, copenhagen, hollow body, arch hold
  `),
  cardioWords: splitList(`
    run, running, jog, jogging, walk, walking, sprint, bike, cycling, rowing, rower, erg, treadmill,
    elliptical, stairmaster, swim, swimming, skipping, jump rope, stretching, yoga, foam roll,
    foam rolling, boxing, shadowboxing, cardio, crawl, freestyle, backstroke, breaststroke,
    shadow boxing, stair climber, ski erg, skierg, stepper, spinning
  `),
  equipmentWords: splitList(`
    barbell, dumbbell, kettlebell, cable, machine, band, banded, smith, bar, ez, db, bb, kb, trx,
    ring, rope, plate, ball, box, landmine, seated, standing, lying, incline, decline, flat, grip,
    weighted, assisted, reverse, lateral, hammer, goblet, sumo, romanian, bulgarian, overhead,
    hanging, preacher, 1 1/2, 1 1/4, squat rack, squat stand, pull up bar, dip bar, dip station,
    weight bench
  `),
  muscleWords: splitList(`
    chest, back, shoulder, arm, bicep, tricep, bis, tris, glute, quad, hamstring, hams, calf,
    calves, core, delt, lat, trap, forearm, hip, neck, oblique, posterior chain, booty,
    upper back, lower back, ab
  `),
  setWords: splitList(`
    set, sets, working set, working sets, work sets, straight sets, hard sets
  `),
  repWords: splitList('rep, reps, repetition, repetitions, steps'),
  roundWords: splitList('round, rounds, rds, circuits, cycles'),
  timesWords: splitList('times'),
  frequencyWords: splitList('a week, per week, weekly, week, wk, a day, per day, daily'),
  secondWords: splitList('s, sec, secs, second, seconds'),
  minuteWords: splitList('min, mins, minute, minutes'),
  kilogramWords: splitList('kg, kgs, kilo, kilos, kilogram, kilograms'),
  poundWords: splitList('lb, lbs, pound, pounds'),
  distanceWords: splitList(`
    meter, meters, metre, metres, km, mi, mile, miles, yd, yds, yard, yards, ft, feet, cal, cals,
    laps, lengths, distance
  `),
  otherUnitWords: splitList(`
    cm, mm, inch, inches, g, mg, ml, oz, px, cup, cups, tbsp, tsp, kcal, calories, bpm, mph,
    degree, degrees, deg, h, hr, hrs, hour, hours, days, week, weeks, months, years, pm, daily,
    weekly
  `),
  loadWords: splitList('weight, weights, load, wt, starting weight, working weight'),
  durationWords: splitList('time, duration, hold'),
  restWords: splitList(`
    rest, rests, resting, rest time, rest period, rest periods, recovery, recover, break
  `),
  pauseWords: splitList('pause'),
  effortWords: splitList(`
    rpe, rir, tempo, rm, tm, level, zone, speed, cadence, intensity, effort, reps in reserve,
    reps in the tank, reps shy, reps short, rep shy, rep short, reps left, rep in reserve,
    rep in the tank, reps from failure
  `),
  movementWords: splitList(`
    exercise, exercises, movement, movements, lift, lifts, move, moves, station, stations
  `),
  amrapWords: splitList(`
    amrap, amap, max, maximum, failure, fail, to failure, until failure, till failure, to fail,
    to technical failure, max effort, as many as possible, as many reps as possible,
    as many as you can, as long as possible, as many reps as you can, as long as you can,
    near failure
  `),
  bodyweightWords: splitList('bw, bodyweight, body weight'),
  eachWords: splitList('each, per, ea, every, on each, for each, in each, both'),
  sideWords: splitList('side, sides, leg, legs, arm, arms, direction, way, foot'),
  handWords: splitList('hand, dumbbell, db'),
  perSideWords: splitList('e/s, l/r, r/l, left/right, left and right, a side, e/l, e/a, e.s, p/s'),
  setTypeWords: splitList(`
    top, back off, backoff, drop, dropset, warm up, warmup, working, work, work up to, ramp up, fsl,
    working set, working sets, work sets, straight sets, hard sets, back offs, backoffs, dropsets
  `),
  lastWords: splitList('last, final'),
  allWords: splitList('all, everything, throughout, default'),
  betweenWords: splitList('between, btw, after, before'),
  previousWords: splitList('above, previous'),
  remarkWords: splitList(`
    optional, heavy, light, easy, moderate, slow, controlled, explosive, main, compound, isolation,
    primary, secondary, focus, pr, pb, skipped, skip, rest pause, volume, every day
  `),
  ofWords: splitList('of, for, by'),
  toWords: splitList('to'),
  aboutWords: splitList('about, around, approx, approx., approximately, roughly'),
  withWords: splitList('with, with the, w/, w/ the, at, using, using the'),
  andWords: splitList('and'),
  orWords: splitList('or'),
  leadInWords: splitList(`
    then, next, first, finally, lastly, also, do, did, perform, complete, start with,
    starting with, begin with, finish with, finish off with, finished with, end with, followed by,
    after that, plus, today, some, work up to, worked up to, working up to, build up to, build to,
    built to, ramp to, ramp up to, doing
  `),
  supersetWords: splitList(`
    superset, supersets, super set, supersetted, ss, pair, paired, triset, tri set, triplet,
    giant set, s/s
  `),
  circuitWords: splitList('circuit'),
  repeatWords: splitList('repeat'),
  intervalWords: splitList(`
    emom, tabata, hiit, interval, intervals, every minute, on the minute
  `),
  dayWords: splitList('day'),
  sessionWords: splitList('workout, session, training, gym'),
  splitWords: splitList(`
    push, pull, legs, leg, upper, lower, full body, fullbody, total body, upper body, lower body
  `),
  sectionWords: splitList(`
    warm up, warmup, cool down, cooldown, main, accessory, accessories, assistance, supplemental,
    finisher, burnout, activation, stretching, compound, compounds, isolation, prep, prehab, block,
    part, optional, bonus, extra, extras
  `),
  programWords: splitList(`
    week, program, programme, plan, routine, split, phase, cycle, mesocycle, schedule, log,
    template, ppl, rest day, day off, weeks, journal, diary, stronglifts, starting strength, madcow,
    gzclp, nsuns, wendler, phul, phat
  `),
  noteWords: splitList(`
    note, notes, tip, tips, cue, cues, comment, comments, progression, alternative, alternatives,
    alt, substitute, substitutions, swap, guidelines, rules, instructions, nutrition, diet, form,
    technique, why, reminder, important, overview, setup, ps, abbreviations, glossary, legend,
    references, resources, principles, faq, mistakes, benefits, safety, disclaimer, supplements,
    maxes, prs, pbs, personal records, personal bests, stats
  `),
  metadataWords: splitList(`
    volume, goal, goals, focus, target, targets, frequency, equipment, muscles, sleep, protein,
    water, calories, mood, energy, estimated, length, difficulty, age, height, location, records,
    author, source, tags, video, split
  `),
  dateWords: splitList('date, start time'),
  weekdayWords: splitList(`
    monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thur,
    thurs, fri, sat, sun
  `),
  weekdayCodeWords: splitList('tu, th, su'),
  monthWords: splitList(`
    january, february, march, april, may, june, july, august, september, october, november,
    december, jan, feb, mar, apr, jun, jul, aug, sep, sept, oct, nov, dec
  `),
  appWords: splitList(`
    fitnotes, hevy, hevyapp, fitbod, jefit, liftosaur, strong app, chatgpt, iphone, verifit,
    gymbook, repcount, boostcamp, strengthlog, gymaholic, lyfta, trainerize
  `),
  proseWords: splitList(`
    i', you, your, we, me, it, this, that, these, they, them, is, are, was, were, be, been, have,
    has, had, can, will, should, would, could, don't, not, let, here, there, what, how, but,
    because, just, very, really, please, hey, hi, hello, thanks, thank, cheers, ok, okay, sure, yes,
    yeah, lol, luck, enjoy, great, nice, felt, feel, feeling, slept, keep, stay, make, use, try,
    want, need, needed, remember, avoid, stop, drink, eat, go, got, see, save, follow, focus on,
    tomorrow, late, sorry, tired, sore, i did, i do, i am, dear, regards, welcome, gave, went, took,
    think, know, maybe, pretty, still, always, never, too, bit, good job, well done, following,
    below, about, tight, pain, hurt, hurts, done, squeeze, brace, age, takes, i'm, we're, you're,
    can do, page, advertisement, sponsored
  `),
  conditionWords: splitList(`
    if, when, once, unless, until, add, increase, reduce, decrease, deload, aim, hit, instead,
    per week, a week, per day, a day, next week, last week, last time, next time, e.g, for example
  `),
  numberWords: {
    ...enumerateList('one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve'),
    fifteen: 15,
    ...enumerateList('ten, twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety', 10),
  },
  noRestWords: splitList('no rest, without rest'),
  topicWords: splitList(`
    mobility, conditioning, cardio, core, abs, strength, skill, power, hypertrophy, endurance,
    plyometrics
  `),
  clockWords: splitList('at, am, pm, st, nd, rd, th'),
  nameWords: splitList('name, title'),
  unitWords: splitList('unit, units'),
  indexWords: splitList('index, order, number, no, id, type'),
  totalWords: splitList('total'),
  everydayWords: splitList(`
    row, rows, press, bench, clean, dip, kick, swing, jump, circle, circles, bridge, extension,
    extensions, fly, chop, chops, raise, carry, hinge, hinges, lever, twist, rotation, chin, halo,
    hold, hang, pose, stretch, vacuum, farmer, sled, slide, slides, tap, taps, opener, throw,
    throws, good morning, hop, hops, bound, pike, scissors, flutter, walkout, copenhagen
  `),
  machineWords: splitList(`
    press, presses, bench, curl, row, fly, extension, pulldown, pull down, lat pulldown, pec deck,
    crossover, abductor, adductor, sled, ghd, machine
  `),
  halfWords: splitList('and a half'),
};
