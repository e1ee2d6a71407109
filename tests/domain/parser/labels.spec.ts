import { MAX_LABEL_LENGTH } from '~/domain/alarm';
import { parseRequest } from '~tests/domain/parser/support';

describe('labels', () => {
  it.each([
    'Could you please set an alarm for 7am, thanks',
    'hey wake me up at like six tomorrow',
    'good night, wake me at 6',
    'I need a new alarm that goes off every Monday at 9',
  ])('is empty for a plain command: %s', (text) => {
    expect(parseRequest(text)?.label).toBe('');
  });

  it.each([
    ['remind me at 5 to feed the fish', 'Feed the fish'],
    ['set a piano alarm for 6pm', 'Piano'],
    ['6pm alarm called swim', 'Swim'],
    ['leave at 8 tomorrow for the clinic', 'Leave for the clinic'],
    ['set the table at 6', 'Set the table'],
    ['turn the heating on tomorrow at 6', 'Turn the heating on'],
    ['test the fire alarm at 6', 'Test the fire alarm'],
    ['Vet (Dr. Oz) at 6', 'Vet (Dr. Oz)'],
    ['iPad charger at 6', 'iPad charger'],
  ])('removes the command and the schedule: %s', (text, expectedLabel) => {
    expect(parseRequest(text)?.label).toEqual(expectedLabel);
  });

  it.each([
    ['take 3 drops at 9pm', 'Take 3 drops'],
    ['15 minute stretch at 6pm', '15 minute stretch'],
    ['table for 6 at 8pm', 'Table for 6'],
    ['1:1 with Kim at 4', '1:1 with Kim'],
    ['send $20 at 4', 'Send $20'],
    ['2nd coat of paint at 4', '2nd coat of paint'],
  ])('keeps numbers: %s', (text, expectedLabel) => {
    expect(parseRequest(text)?.label).toEqual(expectedLabel);
  });

  it.each([
    ['pack sun hat at 4pm', 'Pack sun hat'],
    ['fold sun loungers at 4pm', 'Fold sun loungers'],
    ["print Friday's slides at 4pm", "Print Friday's slides"],
    ['at 9pm iron a shirt for tomorrow', 'Iron a shirt for tomorrow'],
    ['evening walk at 7', 'Evening walk'],
    ['daily scrum at 9 on weekdays', 'Daily scrum'],
    ['6pm alarm named "Monday at 5 club"', 'Monday at 5 club'],
  ])('keeps day words: %s', (text, expectedLabel) => {
    expect(parseRequest(text)?.label).toEqual(expectedLabel);
  });

  it('truncates to MAX_LABEL_LENGTH code points', () => {
    expect(parseRequest(`6pm ${'🎺'.repeat(100)}`)?.label).toBe(
      '🎺'.repeat(MAX_LABEL_LENGTH),
    );
  });
});
