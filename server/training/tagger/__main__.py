"""Train the parser's tagger and replace its file. docs/story-analysis.md names the inputs."""

import argparse
from pathlib import Path

import numpy as np

from keepsong.engine.lyrics.writing.parsing.tagging.tagger import MODEL_PATH
from training.tagger.batches import generate_batches, list_frequent_features
from training.tagger.corpora import load_corpora
from training.tagger.model import train_network

SEED = 0


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("comments_path", type=Path, help="GoEmotions' train.tsv")
    parser.add_argument("treebank_paths", type=Path, nargs="+", help="CoNLL-U files")
    arguments = parser.parse_args()

    corpora = load_corpora(arguments.treebank_paths, arguments.comments_path)
    features = list_frequent_features(corpora)
    weights = train_network(generate_batches(corpora, features, SEED), len(features), SEED)
    arrays = {name: value.astype(np.float16) for name, value in weights.items()}
    np.savez_compressed(MODEL_PATH, allow_pickle=False, features=np.array(features), **arrays)


if __name__ == "__main__":
    main()
