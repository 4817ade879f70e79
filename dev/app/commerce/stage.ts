import { observable, runInAction } from 'mobx';

/** What a vendor's SDK would draw over the app. */
type Scene = { kind: 'ad' } | { kind: 'payment'; rights: number; price: string };

export const stage = observable.box<(Scene & { end(completed: boolean): void }) | null>(null, {
  deep: false,
});

/** Resolves to whether the user went through with it. */
export function play(scene: Scene): Promise<boolean> {
  return new Promise((resolve) => {
    function end(completed: boolean): void {
      runInAction(() => stage.set(null));
      resolve(completed);
    }
    runInAction(() => stage.set({ ...scene, end }));
  });
}
