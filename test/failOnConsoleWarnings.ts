import { format } from 'node:util';

// Recorded and thrown after the test: code under test could catch an error thrown from the call.
// A test that expects a message replaces the method with jest.spyOn(...).mockImplementation(...).
const messages: string[] = [];

for (const method of ['warn', 'error'] as const) {
  console[method] = (...values: unknown[]) => {
    messages.push(`console.${method}: ${format(...values)}`);
  };
}

function throwRecordedMessages(): void {
  const recordedMessages = messages.splice(0);
  if (recordedMessages.length > 0) throw new Error([...new Set(recordedMessages)].join('\n\n'));
}

afterEach(throwRecordedMessages);
afterAll(throwRecordedMessages);
