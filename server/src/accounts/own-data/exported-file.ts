/** Put one anywhere in a feature's `exportData`: the file joins the archive, and its path takes its place in the data. */
export class ExportedFile {
  constructor(
    readonly fileKey: string,
    /** With its extension. */
    readonly fileName: string,
  ) {}
}
