// Package model calls a language model through the chat-completions protocol of llama.cpp and Ollama.
package model

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
)

// Message roles.
const (
	RoleSystem    = "system"
	RoleUser      = "user"
	RoleAssistant = "assistant"
)

const (
	maxTokenCount    = 600
	maxResponseBytes = 1 << 20
	temperature      = 0.2
)

// An unclosed block means that the token limit was reached while the model was still reasoning.
var reasoningRegexp = regexp.MustCompile(`(?s)^.*</think>|<think>.*$`)

// Message is one turn of the prompt.
type Message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

type completionRequest struct {
	Model           string    `json:"model,omitempty"`
	Messages        []Message `json:"messages"`
	MaxTokens       int       `json:"max_tokens"`
	Temperature     float64   `json:"temperature"`
	ReasoningEffort string    `json:"reasoning_effort"`
	Stream          bool      `json:"stream"`
}

type completionResponse struct {
	Choices []struct {
		Message      Message `json:"message"`
		FinishReason string  `json:"finish_reason"`
	} `json:"choices"`
}

// Client is safe for concurrent use.
type Client struct {
	url  string
	name string
}

// NewClient accepts the server's address with or without "/v1" or "/v1/chat/completions".
func NewClient(url, name string) *Client {
	url = strings.TrimSuffix(strings.TrimSuffix(strings.TrimRight(url, "/"), "/chat/completions"), "/v1")
	return &Client{url: url + "/v1/chat/completions", name: name}
}

// Complete returns the model's reply to messages, without its reasoning. ctx bounds the call.
func (client *Client) Complete(ctx context.Context, messages []Message) (string, error) {
	body, err := json.Marshal(completionRequest{
		Model: client.name, Messages: messages, MaxTokens: maxTokenCount, Temperature: temperature, ReasoningEffort: "none",
	})
	if err != nil {
		return "", fmt.Errorf("encode completion request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, client.url, bytes.NewReader(body))
	if err != nil {
		return "", fmt.Errorf("create completion request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", fmt.Errorf("send completion request: %w", err)
	}
	defer func() { _ = response.Body.Close() }()

	// The two servers' error bodies differ in shape, so only the status is used.
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("completion response has status=%d", response.StatusCode)
	}
	return decodeCompletion(io.LimitReader(response.Body, maxResponseBytes))
}

func decodeCompletion(body io.Reader) (string, error) {
	var completion completionResponse
	if err := json.NewDecoder(body).Decode(&completion); err != nil {
		return "", fmt.Errorf("decode completion response: %w", err)
	}
	if len(completion.Choices) == 0 {
		return "", errors.New("completion response has no choices")
	}
	choice := completion.Choices[0]
	text := strings.TrimSpace(reasoningRegexp.ReplaceAllString(choice.Message.Content, ""))
	if text == "" {
		return "", fmt.Errorf("completion response has empty content, finish_reason=%s", choice.FinishReason)
	}
	if choice.FinishReason == "length" {
		text += "…"
	}
	return text, nil
}
