/** `damaged` data has parts that can still be read; `corrupt` data has none. */
export type LoadProblem =
  'slow' | 'unreadable' | 'damaged' | 'corrupt' | 'newer';

export class LoadError extends Error {
  readonly problem: LoadProblem;

  constructor(problem: LoadProblem) {
    super(`The stored data is ${problem}.`);
    this.problem = problem;
  }
}
