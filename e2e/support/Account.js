import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {API_URL} from './addresses';

export const SONG_REQUEST = {
  title: 'Maya at Thirty',
  occasion: 'birthday',
  recipientName: 'Maya',
  relationship: 'sister',
  stories: [
    'She taught me to ride a bike in the park.',
    'She sings in the car.',
    '',
  ],
  lyricsMode: 'generated',
  genre: 'pop',
  mood: 'joyful',
  tempo: 'medium',
  vocal: 'female',
  era: '1980s',
};

/** A user of the real API, for setting up and inspecting a test's state. */
export default class Account {
  constructor(request) {
    this.request = request;
    this.login = `user-${randomUUID().slice(0, 8)}`;
  }

  async sendRequest(method, path, data) {
    const response = await this.request.fetch(API_URL + path, {
      method,
      data,
      headers: this.session && {Authorization: `Bearer ${this.session.token}`},
      failOnStatusCode: true,
      // The server closes idle keep-alive connections.
      maxRetries: 2,
    });
    return response.status() === 204 ? undefined : response.json();
  }

  async signIn() {
    this.session = await this.sendRequest('POST', '/auth/session', {
      provider: 'apple',
      idToken: this.login,
    });
  }

  buyProduct(productId, transactionId = randomUUID()) {
    const receipt = JSON.stringify({
      productId,
      transactionId,
      userId: this.session.user.id,
    });
    return this.sendRequest('POST', '/billing/verify', {
      store: 'apple',
      productId,
      transactionId,
      receipt,
    });
  }

  /**
   * Replaces the real engine with the fake generator for this account's songs.
   * @param {{pauseAt?: 'queued' | 'writing_lyrics' | 'generating', shouldFail?: boolean}} script
   */
  async setGenerationScript(script = {}) {
    await this.sendRequest(
      'PUT',
      `/dev/generation-scripts/${this.session.user.id}`,
      script,
    );
  }

  createSong(overrides) {
    return this.sendRequest('POST', '/songs', {...SONG_REQUEST, ...overrides});
  }

  async waitForStatus(song, status) {
    const fetchSong = () => this.sendRequest('GET', `/songs/${song.id}`);
    await expect
      .poll(async () => (await fetchSong()).versions.at(-1).status, {
        timeout: 60000,
      })
      .toBe(status);
    return fetchSong();
  }

  /** Spends one of the account's credits on a song from the fake generator. */
  async createReadySong(overrides) {
    await this.setGenerationScript();
    return this.waitForStatus(await this.createSong(overrides), 'ready');
  }
}
