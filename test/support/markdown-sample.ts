/** One entry that uses every kind of block. */
export const MARKDOWN_SAMPLE = `# The long way round

Took the **coast path** instead of the road, and it was *worth every step*.[^1] "Nothing out here but H~2~O," said the ferryman. #walks

> The sea does not hurry, and still it gets everywhere.

- [x] Post the letter
- [ ] Find the [tide table](https://example.org/tides)

1. Harbour
   - coffee, ==very good==
2. Lighthouse, ~~closed~~ open

| Stage | Weather | km |
| :-- | :-- | --: |
| Harbour | Mist | 4 |
| Headland | Bright, windy | 7 |
[The day in figures]

Haar
: A cold fog from the sea.

\`\`\`
high tide 06:12
low tide  12:31
\`\`\`

- مرحبا بالعالم
- يوم جميل

**「東京」**に行った。

[^1]: All 10^4^ of them, by \`the watch\`.`;
