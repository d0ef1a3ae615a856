import { ROUTES } from '../fake-server/operations';
import { HANDLERS } from '../fake-server/resources';

it('has a fake handler for every operation in the OpenAPI file', () => {
  expect(Object.keys(HANDLERS).sort()).toEqual(ROUTES.map(route => route.operationId).sort());
});
