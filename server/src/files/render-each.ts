export async function* renderEach<Source, Part>(
  sources: AsyncIterable<Source>,
  render: (source: Source) => Part,
): AsyncGenerator<Part> {
  for await (const source of sources) yield render(source);
}
