"""Train the content classifier and replace its files. docs/content-policy.md names the inputs."""

import argparse
from pathlib import Path

import numpy as np

from keepsong.engine.safety.classifier import MODEL_DIRECTORY
from training.safety.clusters import cluster_lemmas
from training.safety.corpora import load_corpora, read_unlabelled_texts
from training.safety.network_model import train_network
from training.safety.pair_model import train_pair_model
from training.safety.vocabulary import build_vocabulary
from training.safety.wordnet import read_wordnet

NETWORK_COUNT = 2


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("hate_speech_path", type=Path, help="the hate speech data's CSV file")
    parser.add_argument("sentences_directory", type=Path, help="Common Voice's server/data/en")
    parser.add_argument("wordnet_directory", type=Path, help="WordNet's database files")
    arguments = parser.parse_args()

    corpora = load_corpora(arguments.hate_speech_path, arguments.sentences_directory)
    texts = read_unlabelled_texts(arguments.hate_speech_path, arguments.sentences_directory)
    wordnet = read_wordnet(arguments.wordnet_directory)
    words = build_vocabulary(corpora, wordnet, cluster_lemmas(texts, wordnet))
    models = {"pairs": train_pair_model(corpora, words)}
    for seed in range(NETWORK_COUNT):
        print(f"Training network {seed + 1} of {NETWORK_COUNT}", flush=True)
        models[f"network_{seed}"] = train_network(corpora, words, seed)

    vocabulary = "".join(f"{word.text}\n" for word in words)
    (MODEL_DIRECTORY / "vocabulary.txt").write_text(vocabulary, encoding="utf-8")
    for name, weights in models.items():
        np.savez_compressed(MODEL_DIRECTORY / f"{name}.npz", allow_pickle=False, **weights)


if __name__ == "__main__":
    main()
