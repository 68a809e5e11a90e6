import { matchColumns } from '@/core/setList/table/matchColumns';

it.each([
  ['Name,Sets x Reps,Rest between sets', 'exercise sets rest'],
  ['title,exercise_title,set_index,weight_kg', 'day exercise setNumber load'],
  ['Lift,Warm-up sets,Working sets,%1RM', 'exercise other sets load'],
  ['Ćwiczenie,Liczba serii,Czas przerwy', 'exercise sets rest'],
  ['Day,Focus', null],
  ['Squat,3,5', null],
])('matches the header %j', (header, expectedRoles) => {
  const columns = matchColumns(header.split(','));

  expect(columns?.map((column) => column.role).join(' ') ?? null).toBe(expectedRoles);
});
