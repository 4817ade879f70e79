/** A name as Korean addresses its bearer. One that ends in 님 takes no second. */
export function withHonorific(name: string): string {
  return name.endsWith('님') ? name : `${name}님`;
}
