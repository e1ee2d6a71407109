import { parseTime } from '~tests/domain/parser/support';

describe('clock times', () => {
  it.each([
    ['6:25 am', '06:25'],
    ['9P', '21:00'],
    ['815am', '08:15'],
    ['4.50 p.m.', '16:50'],
    ['7;35am', '07:35'],
    ['5 : 45 AM', '05:45'],
    ['6 40 am', '06:40'],
    ['alarm@8:05pm', '20:05'],
    ['１０：１５ ＰＭ', '22:15'],
    ['12:10 am', '00:10'],
    ['12 noon', '12:00'],
    ['midnight', '00:00'],
    ['review 4-5pm', '16:00'],
    ['review 8-10pm', '20:00'],
    ['lab from 8 to 10 on Friday', '08:00'],
    ['wake me between 5 and 6', '05:00'],
    ['alarm...5am', '05:00'],
    ['brunch 11 to 1pm', '11:00'],
  ])('reads a typed time: %s', (text, expectedTime) => {
    expect(parseTime(text)).toEqual(expectedTime);
  });

  it.each([
    ['06:15', '06:15'],
    ['21:40', '21:40'],
    ['0545', '05:45'],
    ['1900 hrs', '19:00'],
    ['Friday 8.00 hrs', '08:00'],
    ['five hundred hours', '05:00'],
    ['18h45', '18:45'],
    ['oh five hundred', '05:00'],
    ['17:30 pm', '17:30'],
  ])('reads a 24-hour time: %s', (text, expectedTime) => {
    expect(parseTime(text)).toEqual(expectedTime);
  });

  it.each([
    ['eight twenty-five am', '08:25'],
    ['nine oh two pm', '21:02'],
    ['half past five in the morning', '05:30'],
    ['half eight tonight', '20:30'],
    ['a quarter till ten am', '09:45'],
    ['twenty to one pm', '12:40'],
    ['five to noon', '11:55'],
    ['ten to midnight', '23:50'],
    ['12 minutes past 7 am', '07:12'],
    ['noon fifteen', '12:15'],
    ['nineish tonight', '21:00'],
    ["eight o'five am", '08:05'],
    ['eight fortyfive am', '08:45'],
  ])('reads a spoken time: %s', (text, expectedTime) => {
    expect(parseTime(text)).toEqual(expectedTime);
  });

  it.each([
    ['wake me at, um, six, uh, twenty', '06:20'],
    ['wake me at ate fifteen', '08:15'],
    ['alarm for to p m', '14:00'],
    ['wake me at five, at five forty', '05:40'],
    ['alarm 4 9pm', '21:00'],
  ])('repairs dictation: %s', (text, expectedTime) => {
    expect(parseTime(text)).toEqual(expectedTime);
  });

  it.each([
    ['wake me at 5, no wait, 5:20', '05:20'],
    ['8 am, sorry, 9', '09:00'],
    ['6 am I mean pm', '18:00'],
    ['9 pm instead of 8', '21:00'],
    ['not 5, 6 am', '06:00'],
  ])('applies a self-correction: %s', (text, expectedTime) => {
    expect(parseTime(text)).toEqual(expectedTime);
  });

  it.each([
    ['9 in the morning', '09:00'],
    ['tomorrow evening at 7', '19:00'],
    ['tomorrow pm at 6', '18:00'],
    ['2 at night', '02:00'],
    ['quiz night Friday at 8', '20:00'],
    ['wake me at 5', '05:00'],
    ['wake me at 2 on Friday', '02:00'],
    ['wake me from my nap at 5', '17:00'],
    ['Friday at 5', '05:00'],
    ['Friday at 4', '16:00'],
    ['at 9', '21:00'],
    ['make sure I am up at 6', '06:00'],
    ['have me up by 6', '06:00'],
    ['3 after noon on Friday', '15:00'],
    ['an am alarm for 9', '09:00'],
    ['set the alarm clock for 9', '21:00'],
    ['let me sleep until 9', '09:00'],
    ['at 2', '02:00'],
  ])('infers the half of the day: %s', (text, expectedTime) => {
    expect(parseTime(text)).toEqual(expectedTime);
  });

  it.each([
    ['my exam is at 10, wake me at 7', '07:00'],
    ['leave at 5:20pm for the 6:05 ferry', '17:20'],
    ['remind me about the 4:30 call at 4:20', '16:20'],
    ['dinner at Five Guys at 7pm', '19:00'],
    ['room 3a tour at 4pm', '16:00'],
    ['alarm at 4:40pm to pick Jo up at 5', '16:40'],
  ])('selects the ring time among several: %s', (text, expectedTime) => {
    expect(parseTime(text)).toEqual(expectedTime);
  });
});
