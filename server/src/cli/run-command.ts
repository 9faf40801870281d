/** Runs a command. A failure is told in a sentence, without a stack, and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const causes = error instanceof AggregateError ? (error.errors as Error[]) : [error as Error];
    console.error(causes.map(({ message }) => message).join('\n'));
    process.exit(1);
  }
}
