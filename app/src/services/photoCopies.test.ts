import { expect, test, vi } from 'vitest';
import { dropCopies } from './photoCopies';

const disk = vi.hoisted(() => new Set<string>());

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (parent: string, name: string) {
    const uris = [...disk].filter((uri) => uri.startsWith(`${parent}/${name}/`));
    const list = () => {
      if (uris.length === 0) throw new Error('No such directory');
      return uris.map((uri) => ({ name: uri.split('/').pop(), delete: () => disk.delete(uri) }));
    };
    return { exists: uris.length > 0, list };
  },
}));

test('on a phone, every copy goes but the one still wanted, and nothing else is touched', () => {
  const wanted = 'file:///cache/ImageManipulator/upload.jpg';
  const others = ['file:///cache/fonts/serif.ttf', 'file:///DCIM/original.jpg'];
  const copies = ['file:///cache/ImagePicker/picked.heic', 'file:///cache/ImageManipulator/small.jpg'];
  for (const uri of [wanted, ...others, ...copies]) disk.add(uri);

  dropCopies(wanted);
  expect([...disk]).toEqual([wanted, ...others]);

  dropCopies();
  expect([...disk]).toEqual(others);
});
