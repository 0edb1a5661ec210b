/** A file cannot be imported as an article. */
export class ArticleError extends Error {
  constructor(
    readonly reason: 'unsupported' | 'noText',
    message: string,
  ) {
    super(message);
  }
}
