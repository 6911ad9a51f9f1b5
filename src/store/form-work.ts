let underWay: Promise<unknown> = Promise.resolve();

/** Makes every form's Save wait for work that is about to add to its values, such as picked photos being shrunk. */
export function holdSavesFor<Result>(work: Promise<Result>): Promise<Result> {
  underWay = Promise.allSettled([underWay, work]).then(() => undefined);
  return work;
}

export function formWorkDone(): Promise<unknown> {
  return underWay;
}
