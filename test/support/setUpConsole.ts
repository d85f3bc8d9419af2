import { format } from 'node:util';

let errorMessages: string[] = [];

beforeEach(() => {
  errorMessages = [];
  console.error = (...values: unknown[]) => errorMessages.push(format(...values));
  // logError reports each recovered error through console.warn, and many tests inject such errors.
  console.warn = jest.fn();
});

afterEach(() => {
  if (errorMessages.length > 0) throw new Error(`console.error was called:\n${errorMessages.join('\n\n')}`);
});
