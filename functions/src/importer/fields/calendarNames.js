import { normaliseText } from '../../domain/index.js';
import { createSynonymMap } from './createSynonymMap.js';

const MONTH_BY_NAME = createSynonymMap({
  1: 'gener, gen, enero, ene, january, jan',
  2: 'febrer, febr, febrero, february, feb',
  3: 'marc, marzo, march, mar',
  4: 'abril, abr, april, apr',
  5: 'maig, mai, mayo, may',
  6: 'juny, junio, june, jun',
  7: 'juliol, julio, july, jul',
  8: 'agost, ag, agosto, ago, august, aug',
  9: 'setembre, set, septiembre, setiembre, september, sept, sep',
  10: 'octubre, october, oct',
  11: 'novembre, noviembre, november, nov',
  12: 'desembre, des, diciembre, dic, december, dec',
});

const WEEKDAY_BY_NAME = createSynonymMap({
  1: 'dilluns, dl, dill, lunes, lun, lu, monday, mon',
  2: 'dimarts, dt, dm, martes, mar, ma, tuesday, tue, tues',
  3: 'dimecres, dc, dx, miercoles, mie, mi, wednesday, wed',
  4: 'dijous, dj, dij, jueves, jue, ju, thursday, thu, thur, thurs',
  5: 'divendres, dv, div, viernes, vie, vi, friday, fri',
  6: 'dissabte, ds, dis, diss, sabado, sab, sa, saturday, sat',
  7: 'diumenge, dg, diu, dium, domingo, dom, do, sunday, sun',
});

/** Returns 1 for January to 12 for December, or NaN. */
export function parseMonthName(name) {
  return Number(MONTH_BY_NAME.get(normaliseText(name)));
}

/** Returns 1 for Monday to 7 for Sunday, or NaN. */
export function parseWeekdayName(name) {
  return Number(WEEKDAY_BY_NAME.get(normaliseText(name)));
}
