export interface PdfPrinter {
  /** Resolves to an A4 PDF. `html` must embed its images as data URIs, because iOS loads no local files. */
  printHtml(html: string): Promise<Uint8Array<ArrayBuffer>>;
}
