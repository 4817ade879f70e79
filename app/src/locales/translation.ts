/**
 * Another language's words for a Korean area: the same keys, no more and no fewer.
 * Korean has one plural form, so any `key` may also have a `key_one`, which is used when `count` is 1.
 */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & {
  [Key in keyof Korean & string as Korean[Key] extends string ? `${Key}_one` : never]?: string;
};
