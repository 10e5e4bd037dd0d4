import { listTurnOrder } from '../../src/screens/schedule/rotationOrder'
import { buildAssignment, buildPerson, buildShift } from './factories'

test.each([
  [['Jon'], ['Jon', 'Priya', 'Maria']],
  [
    ['Maria', 'Priya'],
    ['Priya', 'Maria', 'Jon'],
  ],
  [[], ['Maria', 'Jon', 'Priya']],
])('on a shift that has %j, the turn order is %j', (assignedNames, expected) => {
  const shift = buildShift({
    rotation: { people: ['Maria', 'Jon', 'Priya'].map(buildPerson), peoplePerTurn: 1 },
    assignments: assignedNames.map(buildAssignment),
  })

  expect(listTurnOrder(shift)).toEqual(expected)
})
