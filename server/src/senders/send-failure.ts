/** Its message is logged, so it holds no text, recipient or secret. */
export class SendFailure extends Error {
  readonly #answer: string | undefined;
  /** Time ran out, so the message may have been taken all the same. */
  readonly mayStillArrive: boolean;

  constructor(
    message: string,
    { answer, mayStillArrive = false }: { answer?: string; mayStillArrive?: boolean } = {},
  ) {
    super(message);
    this.#answer = answer;
    this.mayStillArrive = mayStillArrive;
  }

  /** The other side's own words, which may quote the message: for the operator's terminal only. */
  answer(): string | undefined {
    return this.#answer;
  }
}
