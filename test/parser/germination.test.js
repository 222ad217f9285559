import { parseBack } from './parseText';

test.each([
  ['Germinates at 15-20°C', 15, 20],
  ['Germinates at 15°-20°C (60°-68°F)', 15, 20],
  ['Soil temp: 70-85°F', 21.1, 29.4],
  ['Germinates best at 70 degrees', 21.1, 21.1],
  ['Sow when the soil has warmed to at least 60°F', 15.6, null],
  ['Germination temperature: 60°F+', 15.6, null],
  ['Germinate at 21°C, then grow on at 15°C', 21, 21],
  ['Grow on at 12°C. Germinates at 18°C.', 18, 18],
  ['Keep at 21°C by day, 15°C at night', 21, 21],
  ['Kiemt tussen de 15 en 20 graden', 15, 20],
  ['Sow in autumn. Survives -5°C.', null, null],
  ['Kiemt vanaf 10 graden', 10, null],
  ['Keimtemperatur: min. 8 °C, optimal 15-20 °C', 15, 20],
  ['Keimtemperatur mindestens 10 °C, höchstens 25 °C', 10, 25],
  ['Semer entre 18 et 22 °C', 18, 22],
  ['Keimtemperatur 15-20 "C', 15, 20],
  ['Germination is poor above 25°C', null, null],
  ['Hardy to -10°C', null, null],
  ['Store below 10°C', null, null],
  ['Transplant when nights stay above 50°F', null, null],
  ['Chill in the fridge at 4°C before sowing', null, null],
  ['Sow in March at 18°C min.', 18, null],
  ['Zaaien kan vanaf een bodemtemperatuur van 12 graden', 12, null],
  ['10-18 °C', 10, 18],
  ['Ideal temperature: 15-20°C Frost hardy: no', 15, 20],
  ['Temperatures over 25°C prevent germination', null, null],
])('reads the germination temperature of %j', (text, minC, maxC) => {
  expect(parseBack(text)).toMatchObject({
    germTempMinC: minC,
    germTempMaxC: maxC,
  });
});

test.each([
  ['Germination: 7-14 days', 14],
  ['Days to germination 5-10\nDays to maturity 60', 10],
  ['7-10 days to germinate, 65 days to harvest', 10],
  ['7-10 days to germinate 65 days to harvest', 10],
  ['Seedlings appear a week or two after sowing', 14],
  ['Germination takes up to 3 weeks', 21],
  ['Germination takes 10 days to 3 weeks', 21],
  ['Soak for 2 days to speed germination', null],
  ['Sow every 2 weeks. Germinates readily.', null],
  ['Harvest 60 days after germination', null],
  ['Thin 3 weeks after emergence', null],
  ['Germinate at 16°C. Takes 7-14 days.', 14],
  ['Keep warm until after germination, which takes 21 days', 21],
  ['Shoots should show in a fortnight', 14],
  ['Germination 85%', null],
  ['Kiemt na 8/10 dagen', 10],
  ['Keimdauer (Tage): 10-20', 20],
  ['Levée en une dizaine de jours', 10],
  ['Récolte 60 jours après la levée', null],
  ['Nach dem Auflaufen (10-14 Tage) vereinzeln', 14],
  ['Après la levée (12 jours environ), éclaircir', 12],
  ['Germinates in 10 fo 21 dayz', 21],
])('reads the days to germinate of %j', (text, expected) => {
  expect(parseBack(text).daysToGerminate).toBe(expected);
});
